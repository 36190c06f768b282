import fc from 'fast-check';

import { html } from '../html';

const CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'<>&"\';#amplt é') });

test('escapes a value in text and in an attribute', () => {
  const value = `<b> & "it's"`;
  const escaped = '&lt;b&gt; &amp; &quot;it&#39;s&quot;';
  expect(String(html`<p title="${value}">${value}</p>`)).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('joins nested templates without escaping them again', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);
  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('renders 0, but not null or false', () => {
  expect(String(html`${null}${0}${false}`)).toBe('0');
});

test('no value adds a markup character', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(String(html`${[text]}`)).not.toMatch(/[<>"']/);
    }),
  );
});

test('decoding the output returns the value', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const decoded = String(html`${text}`).replace(/&(.+?);/g, (_, name) => CHARACTERS[name]);
      expect(decoded).toBe(text);
    }),
  );
});
