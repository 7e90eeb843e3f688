import { expect, test } from 'vitest';
import { CATALOGUES, LANGUAGES } from '../src/locales/catalogues.ts';

function getPlaceholders(node) {
  if (typeof node === 'string') return new Set(node.match(/(?<={{)\w+/g)).difference(new Set(['count']));
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, getPlaceholders(child)]));
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every %s text has the placeholders of the English one',
  (language) => {
    expect(getPlaceholders(CATALOGUES[language])).toEqual(getPlaceholders(CATALOGUES.en));
  },
);

test('no two namespaces define the same error code', () => {
  const codes = Object.values(CATALOGUES.en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
