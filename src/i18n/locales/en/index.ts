import achievements from './achievements.json';
import backup from './backup.json';
import coach from './coach.json';
import common from './common.json';
import doses from './doses.json';
import foods from './foods.json';
import forms from './forms.json';
import health from './health.json';
import importer from './importer.json';
import insights from './insights.json';
import lock from './lock.json';
import meals from './meals.json';
import medication from './medication.json';
import native from './native.json';
import onboarding from './onboarding.json';
import photos from './photos.json';
import privacy from './privacy.json';
import pro from './pro.json';
import profile from './profile.json';
import recipes from './recipes.json';
import reminders from './reminders.json';
import reports from './reports.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shell from './shell.json';
import symptoms from './symptoms.json';
import today from './today.json';
import units from './units.json';
import vial from './vial.json';
import water from './water.json';
import weight from './weight.json';
import widget from './widget.json';

export default {
  common,
  units,
  forms,
  shell,
  onboarding,
  today,
  symptoms,
  water,
  profile,
  settings,
  doses,
  vial,
  medication,
  reminders,
  weight,
  health,
  meals,
  foods,
  achievements,
  pro,
  scanner,
  recipes,
  coach,
  insights,
  backup,
  importer,
  reports,
  photos,
  lock,
  widget,
  privacy,
  native,
};
