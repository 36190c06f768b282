import type { ComponentType } from 'react';

import type { ObservableDatabase } from '@/db/database';

import type { AppState } from './appState/appState';
import type { Authentication } from './authentication/authentication';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { Clock } from './clock/clock';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker';
import type { DocumentPicker } from './documentPicker/documentPicker';
import type { DrugLookup } from './drugLookup/drugLookup';
import type { Files } from './files/files';
import type { FoodLookup } from './foodLookup/foodLookup';
import type { Haptics } from './haptics/haptics';
import type { HealthStore } from './healthStore/healthStore';
import type { ImagePicker } from './imagePicker/imagePicker';
import type { LayoutDirection } from './layoutDirection/layoutDirection';
import type { Links } from './links/links';
import type { Locale } from './locale/locale';
import type { Notifications } from './notifications/notifications';
import type { Printing } from './printing/printing';
import type { ScreenPrivacy } from './screenPrivacy/screenPrivacy';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/storage';
import type { ViewCapture } from './viewCapture/viewCapture';
import type { Widget } from './widget/widget';

/** Every dependency outside the app's own code. An entry point hands them to `registerApp`. */
export interface Services {
  database: ObservableDatabase;
  clock: Clock;
  createId(): string;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  appState: AppState;
  authentication: Authentication;
  billing: Billing;
  camera: Camera;
  documentPicker: DocumentPicker;
  drugLookup: DrugLookup;
  files: Files;
  foodLookup: FoodLookup;
  haptics: Haptics;
  healthStore: HealthStore;
  imagePicker: ImagePicker;
  layoutDirection: LayoutDirection;
  links: Links;
  locale: Locale;
  notifications: Notifications;
  printing: Printing;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  viewCapture: ViewCapture;
  widget: Widget;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves when chart code, which draws with Skia, can be imported. */
  prepareCanvas(): Promise<void>;
}
