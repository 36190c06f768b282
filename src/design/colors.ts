/** A metric has one tone everywhere. Warnings use `calories`; destructive actions use `symptom`. */
export type Tone = 'primary' | 'dose' | 'protein' | 'calories' | 'water' | 'symptom' | 'neutral';
export type ColorMode = 'light' | 'dark';

/** `colors[tone]` is the tone itself; `colors.tints[tone]` is its pale background. */
export interface Colors extends Record<Tone, string> {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  /** Text and icons on a solid tone. */
  onTone: string;
  headerStart: string;
  headerEnd: string;
  onHeader: string;
  /** The background of a pill on the header. */
  headerScrim: string;
  backdrop: string;
  tints: Record<Tone, string>;
  /** Text on the tint of the same tone. */
  onTints: Record<Tone, string>;
}

const lightTones: Record<Tone, string> = {
  primary: '#2563EB',
  dose: '#6D4AE0',
  protein: '#08775F',
  calories: '#B24A06',
  water: '#026DA8',
  symptom: '#C22458',
  neutral: '#5B6B82',
};

const darkTones: Record<Tone, string> = {
  primary: '#60A5FA',
  dose: '#B19CFF',
  protein: '#4ADEB0',
  calories: '#FDA55C',
  water: '#5CC8FA',
  symptom: '#FB8FB2',
  neutral: '#94A3B8',
};

export const COLORS_BY_MODE: Record<ColorMode, Colors> = {
  light: {
    ...lightTones,
    background: '#F4F6FB',
    surface: '#FFFFFF',
    border: '#E6EAF2',
    text: '#0F172A',
    secondaryText: '#5B6B82',
    onTone: '#FFFFFF',
    headerStart: '#1D4ED8',
    headerEnd: '#2563EB',
    onHeader: '#FFFFFF',
    headerScrim: '#0B122033',
    backdrop: '#0B122099',
    tints: {
      primary: '#DBEAFE',
      dose: '#ECE7FD',
      protein: '#D6F5EA',
      calories: '#FFEBD6',
      water: '#DDF2FD',
      symptom: '#FDE4EC',
      neutral: '#EBEFF6',
    },
    onTints: { ...lightTones, primary: '#1D4ED8' },
  },
  dark: {
    ...darkTones,
    background: '#0B1220',
    surface: '#141D31',
    border: '#24304A',
    text: '#F1F5F9',
    secondaryText: '#94A3B8',
    onTone: '#0B1220',
    headerStart: '#172F7A',
    headerEnd: '#1D4ED8',
    onHeader: '#FFFFFF',
    headerScrim: '#0B122055',
    backdrop: '#000000B3',
    tints: {
      primary: '#1D2E52',
      dose: '#2A2552',
      protein: '#123A38',
      calories: '#3D2B1F',
      water: '#12324A',
      symptom: '#422236',
      neutral: '#24304A',
    },
    onTints: darkTones,
  },
};
