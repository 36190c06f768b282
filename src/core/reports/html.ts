const CHARACTER_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** The output of `html`. Only its type is exported, so no other code can mark a string as safe. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };
export type HtmlValue = Markup | string | number | false | null | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Markup) return value.toString();
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character]);
}

/**
 * A template tag that escapes each value, for text and for quoted attributes. Nested templates are
 * kept, arrays are joined, and `null` and `false` render nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.reduce(
      (source, literal, index) => source + serializeValue(values[index - 1]) + literal,
    ),
  );
}
