/** The usual headers of a date, a weight and a time column in one language, separated by `|`. */
interface HeaderNames {
  date: string;
  weight: string;
  time: string;
}

// prettier-ignore
export const HEADER_NAMES_BY_LANGUAGE: Record<string, HeaderNames> = {
  en: { date: 'date|day|date time|datetime|timestamp|time of measurement', weight: 'weight|body weight|bodyweight|recorded weight|scale weight|body mass|weigh', time: 'time' },
  ar: { date: 'التاريخ|تاريخ', weight: 'الوزن|وزن', time: 'الوقت|وقت' },
  bg: { date: 'дата', weight: 'тегло', time: 'час' },
  ca: { date: 'data', weight: 'pes', time: 'hora' },
  cs: { date: 'datum', weight: 'hmotnost|váha', time: 'čas' },
  da: { date: 'dato', weight: 'vægt', time: 'tid|klokkeslæt' },
  de: { date: 'datum|tag', weight: 'gewicht|körpergewicht', time: 'uhrzeit|zeit' },
  el: { date: 'ημερομηνία', weight: 'βάρος', time: 'ώρα' },
  es: { date: 'fecha|día', weight: 'peso|peso corporal', time: 'hora' },
  fi: { date: 'päivämäärä|päivä|pvm', weight: 'paino', time: 'aika|kellonaika' },
  fil: { date: 'petsa', weight: 'timbang', time: 'oras' },
  fr: { date: 'date|jour', weight: 'poids', time: 'heure' },
  he: { date: 'תאריך', weight: 'משקל', time: 'שעה' },
  hi: { date: 'तारीख|दिनांक|तिथि', weight: 'वज़न|वजन', time: 'समय' },
  hr: { date: 'datum', weight: 'težina|masa', time: 'vrijeme' },
  hu: { date: 'dátum', weight: 'súly|testsúly|testtömeg', time: 'idő|időpont' },
  id: { date: 'tanggal', weight: 'berat|berat badan', time: 'waktu|jam' },
  it: { date: 'data|giorno', weight: 'peso', time: 'ora|orario' },
  ja: { date: '日付|日時|測定日|測定日時', weight: '体重', time: '時刻|時間' },
  ko: { date: '날짜|일자|일시|측정일', weight: '체중|몸무게', time: '시간|시각' },
  ms: { date: 'tarikh', weight: 'berat|berat badan', time: 'waktu' },
  nb: { date: 'dato', weight: 'vekt', time: 'tid|klokkeslett' },
  nl: { date: 'datum|dag', weight: 'gewicht', time: 'tijd' },
  pl: { date: 'data', weight: 'waga|masa ciała', time: 'godzina|czas' },
  pt: { date: 'data|dia', weight: 'peso', time: 'hora' },
  ro: { date: 'dată', weight: 'greutate', time: 'oră' },
  ru: { date: 'дата', weight: 'вес|масса тела', time: 'время' },
  sk: { date: 'dátum', weight: 'hmotnosť|váha', time: 'čas' },
  sv: { date: 'datum', weight: 'vikt', time: 'tid' },
  th: { date: 'วันที่', weight: 'น้ำหนัก', time: 'เวลา' },
  tr: { date: 'tarih', weight: 'ağırlık|kilo', time: 'saat' },
  uk: { date: 'дата', weight: 'вага', time: 'час' },
  vi: { date: 'ngày', weight: 'cân nặng', time: 'giờ|thời gian' },
  zh: { date: '日期|测量时间|測量時間', weight: '体重|體重', time: '时间|時間' },
};

/** A header with one of these words describes something other than a measured body weight. */
// prettier-ignore
export const NON_MEASUREMENT_WORDS = [
  'average', 'avg', 'bone', 'change', 'delta', 'diff', 'difference', 'fat', 'gain', 'goal', 'ideal',
  'lean', 'level', 'loss', 'lost', 'muscle', 'optimal', 'start', 'starting', 'target', 'trend',
  'unit', 'units', 'water', 'ziel', 'objetivo', 'objectif', 'obiettivo', 'meta', 'doel', 'цель',
];

// prettier-ignore
export const UNIT_NAMES = {
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'кг', 'كغ', 'كجم', 'קג', 'किग्रा', 'กก', '公斤', '千克'],
  lb: ['lb', 'lbs', 'pound', 'pounds', 'libras', '磅'],
};
