import { areTenancyDatesOrdered, isSameResidenceName, parseResidenceName } from './residence-fields';

test('parseResidenceName counts an emoji as one of the 40 characters', () => {
  expect(parseResidenceName('🏠'.repeat(40)).isOk()).toBe(true);
});

test.each([
  ['2023-03-28', '2027-03-25', true],
  ['2023-03-28', '2023-03-28', true],
  ['2023-03-28', '2023-03-27', false],
  [null, '2023-03-27', true],
  ['2023-03-28', null, true],
])('areTenancyDatesOrdered for %s to %s is %s', (moveInDate, moveOutDate, expected) => {
  expect(areTenancyDatesOrdered({ moveInDate, moveOutDate })).toBe(expected);
});

test.each([
  ['ＴＥＳＴ　ｆｌａｔ', 'Test Flat', true],
  ['さくらﾊｲﾂ２０３', 'さくらハイツ 203', true],
  ['Test', 'Test Flat', false],
  ['', 'Test Flat', false],
])('isSameResidenceName for "%s" and "%s" is %s', (typedName, name, expected) => {
  expect(isSameResidenceName(typedName, name)).toBe(expected);
});
