import type { Result } from 'neverthrow';

import { MAX_RESIDENCE_NAME_LENGTH, type Residence } from './residence';
import { normalizeSearchText, parseRequiredText, type TextError } from './text';

export type ResidenceFields = Pick<Residence, 'name' | 'moveInDate' | 'moveOutDate'>;

export function parseResidenceName(typedName: string): Result<string, TextError> {
  return parseRequiredText(typedName, MAX_RESIDENCE_NAME_LENGTH);
}

/** False only when both dates are set and `moveOutDate` is before `moveInDate`. */
export function areTenancyDatesOrdered({
  moveInDate,
  moveOutDate,
}: Pick<Residence, 'moveInDate' | 'moveOutDate'>): boolean {
  return moveInDate === null || moveOutDate === null || moveInDate <= moveOutDate;
}

/** Ignores character width, letter case and spaces. */
export function isSameResidenceName(typedName: string, name: string): boolean {
  const normalizeName = (text: string): string => normalizeSearchText(text).replace(/\s/g, '');
  return normalizeName(typedName) === normalizeName(name);
}
