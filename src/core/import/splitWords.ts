const SEPARATOR_PATTERN = /[\s!#$%&()*+,\-./:;<=>?@[\\\]^_{|}~–—،、\ufffd]+/;

/** Returns lower-case words without accents or punctuation. Also splits `weightKg` and `体重kg`. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f"'’״]/g, '')
    .toLowerCase()
    .replace(/([a-z])(kgs?|lbs?)\b/g, '$1 $2')
    .replace(/ı/g, 'i')
    .replace(/([\u0590-\uffff])([a-z])/g, '$1 $2')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}
