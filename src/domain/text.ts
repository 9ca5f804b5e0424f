import { err, ok, type Result } from 'neverthrow';

export type TextError = { type: 'empty' } | { type: 'tooLong'; maxLength: number; length: number };

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trims `text` (full-width spaces included) and checks its length in code points. Never truncates. */
export function parseOptionalText(text: string, maxLength: number): Result<string, TextError> {
  const trimmedText = text.trim();
  const length = countCodePoints(trimmedText);
  return length > maxLength ? err({ type: 'tooLong', maxLength, length }) : ok(trimmedText);
}

export function parseRequiredText(text: string, maxLength: number): Result<string, TextError> {
  return text.trim() === '' ? err({ type: 'empty' }) : parseOptionalText(text, maxLength);
}

/** Removes differences of character width and letter case, for searching and comparing. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}
