import { err, ok, type Result } from 'neverthrow';

export const MAX_CLAIM_AMOUNT_YEN = 9_999_999;

export type ClaimAmountError = { type: 'negative' | 'decimal' | 'tooLarge' | 'separator' | 'notDigits' };

// A Japanese keyboard can produce a backslash for the yen sign and a long vowel mark for the minus sign.
const CURRENCY_AFFIXES = /^[¥\\]\s*|\s*(円|yen)$/gi;
// A printed total often ends in a dash, as in ¥12,000-.
const CLOSING_DASH = /(^[¥\\].*\d)-$/;
// NFKC turns superscripts, circled digits and fractions into digits, which would give another number.
const NON_DECIMAL_NUMERAL = /\p{No}/u;
// Japanese bills print a negative amount with a triangle.
const NEGATIVE_AMOUNT = /^[-−‐–—ー▲△]\s*[¥\\]?\s*\d/;
const DECIMAL_AMOUNT = /^[\d,]*[.。]\d+$/;
const INTEGER_AMOUNT = /^(\d+|\d{1,3}([,、]\d{3})+)$/;
const DIGITS_AND_SEPARATORS = /^\d[\d,、]*$/;

/** Parses a typed yen amount. Blank text is null, which differs from 0. */
export function parseClaimAmount(text: string): Result<number | null, ClaimAmountError> {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return ok(null);

  if (NON_DECIMAL_NUMERAL.test(text)) return err({ type: 'notDigits' });

  const numberText = normalizedText.replace(CLOSING_DASH, '$1').replace(CURRENCY_AFFIXES, '');
  if (NEGATIVE_AMOUNT.test(numberText)) return err({ type: 'negative' });
  if (DECIMAL_AMOUNT.test(numberText)) return err({ type: 'decimal' });
  if (!DIGITS_AND_SEPARATORS.test(numberText)) return err({ type: 'notDigits' });
  if (!INTEGER_AMOUNT.test(numberText)) return err({ type: 'separator' });

  const amountYen = Number(numberText.replace(/\D/g, ''));
  return amountYen > MAX_CLAIM_AMOUNT_YEN ? err({ type: 'tooLarge' }) : ok(amountYen);
}

/** Returns null when no amount is noted, so that the UI shows a dash instead of ¥0. */
export function sumClaimAmounts(amountsYen: readonly (number | null)[]): number | null {
  const notedAmountsYen = amountsYen.filter((amountYen) => amountYen !== null);
  return notedAmountsYen.length === 0 ? null : notedAmountsYen.reduce((sum, amountYen) => sum + amountYen);
}
