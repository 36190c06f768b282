export interface LanguageLayout {
  languageCode: string;
  direction: 'ltr' | 'rtl';
}

export interface LayoutDirection {
  /** Lays the app out in `layout.direction`. A phone reloads the app when the direction changes. */
  applyLayout(layout: LanguageLayout): Promise<void>;
}
