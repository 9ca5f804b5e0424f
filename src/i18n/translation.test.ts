import { createI18n } from './create-i18n';
import { getTranslation } from './translation';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenStrings(getTranslation(language))
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]);
  return Object.fromEntries(entries);
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('ja')).toEqual(getPlaceholdersByKey('en'));
});

test('no Japanese string uses a misspelled or a judging term', () => {
  const offendingStrings = flattenStrings(getTranslation('ja')).filter(([, text]) =>
    /現状回復|清算|証明|適正|不当|通常損耗|借主負担/.test(text),
  );
  expect(offendingStrings).toEqual([]);
});

test('a Japanese count of 1 uses the only plural form', () => {
  expect(createI18n('ja').t('common.recordCount', { count: 1 })).toBe('1件');
});

test.each(['$t(common.save)', '{{count}}', '$& <b>', '{{room}}'])(
  'the interpolated name %j stays text',
  (room) => {
    expect(createI18n('en').t('photoImport.assigned', { room, count: 2 })).toBe(`2 photos added to ${room}`);
  },
);
