import fc from 'fast-check';
import { err, ok } from 'neverthrow';

import { MAX_CLAIM_AMOUNT_YEN, parseClaimAmount, sumClaimAmounts } from './claim-amount';

const toFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

test.each([
  '12000',
  '12,000',
  '１２，０００',
  '¥12,000',
  '￥12,000',
  '12,000円',
  ' 12000 ',
  '\u300012000\u3000',
  '12、000',
  '¥12,000-',
  '12,000 yen',
])('parseClaimAmount reads %j as 12000', (text) => expect(parseClaimAmount(text)).toEqual(ok(12000)));

test.each(['', '  ', '\u3000'])('parseClaimAmount reads %j as no amount', (text) => {
  expect(parseClaimAmount(text)).toEqual(ok(null));
});

test('parseClaimAmount keeps 0 distinct from no amount', () => {
  expect(parseClaimAmount('0')).toEqual(ok(0));
});

test.each([
  ['12.5', 'decimal'],
  ['12.000', 'decimal'],
  ['-500', 'negative'],
  ['ー５００', 'negative'],
  ['▲500', 'negative'],
  ['-¥500', 'negative'],
  ['1万2千', 'notDigits'],
  ['1e3', 'notDigits'],
  ['¥', 'notDigits'],
  ['12 000', 'notDigits'],
  ['10²', 'notDigits'],
  ['①200', 'notDigits'],
  ['1,20', 'separator'],
  ['10000000', 'tooLarge'],
])('parseClaimAmount rejects %j as %s', (text, type) => {
  expect(parseClaimAmount(text)).toEqual(err({ type }));
});

test('parseClaimAmount reads every valid amount in every usual notation', () => {
  const notation = fc.record({
    amountYen: fc.integer({ min: 0, max: MAX_CLAIM_AMOUNT_YEN }),
    hasCommas: fc.boolean(),
    isFullWidth: fc.boolean(),
    prefix: fc.constantFrom('', ' ', '¥', '￥ '),
    suffix: fc.constantFrom('', ' ', '円'),
  });
  fc.assert(
    fc.property(notation, ({ amountYen, hasCommas, isFullWidth, prefix, suffix }) => {
      const digits = hasCommas ? amountYen.toLocaleString('en-US') : String(amountYen);
      expect(parseClaimAmount(prefix + (isFullWidth ? toFullWidth(digits) : digits) + suffix)).toEqual(
        ok(amountYen),
      );
    }),
    { seed: 1 },
  );
});

test('parseClaimAmount never returns a number other than the typed digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789,.-¥円万 e'), maxLength: 9 }), (text) => {
      const amountYen = parseClaimAmount(text).unwrapOr(null);
      if (amountYen === null) return;
      expect(text).not.toMatch(/[.万e]|-.*\d/);
      expect(amountYen).toBe(Number(text.replace(/\D/g, '')));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('sumClaimAmounts is null when no amount is noted', () => {
  expect(sumClaimAmounts([null, null])).toBeNull();
});

test('sumClaimAmounts is 0 when the only amount is 0', () => {
  expect(sumClaimAmounts([null, 0])).toBe(0);
});
