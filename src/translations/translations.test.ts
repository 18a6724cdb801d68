import { i18n } from '.';
import { en } from './en';
import { ur } from './ur';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources: object) {
  return Object.fromEntries(
    flattenTexts(resources).map(([key, text]) => [key, text.match(/(?<={{)\w+/g)?.sort() ?? []]),
  );
}

it('has the same keys and placeholders in English and Urdu', () => {
  expect(getPlaceholdersByKey(ur)).toEqual(getPlaceholdersByKey(en));
});

it('has no blank text', () => {
  expect(flattenTexts({ en, ur }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('isolates a left-to-right value inside an Urdu sentence', () => {
  expect(i18n.t('common.plate', { lng: 'ur', plate: 'ABC-482' })).toContain('\u2066ABC-482\u2069');
});

it('inserts a value as plain text', () => {
  const plate = '<b>$t(common.back) {{plate}}';

  expect(i18n.t('common.plate', { plate })).toBe(`Number plate ${plate}`);
});
