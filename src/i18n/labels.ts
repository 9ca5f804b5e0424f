import type { TFunction } from 'i18next';

import { MAX_CLAIM_AMOUNT_YEN, type ClaimAmountError } from '@/domain/claim-amount';
import {
  isBillDocument,
  type RecordWithPhotos,
  type Severity,
  type Symptom,
} from '@/domain/condition-record';
import type { LocalDateTime } from '@/domain/date-time';
import type { Language } from '@/domain/language';
import type { PhotoContent } from '@/domain/photo';
import type { Room } from '@/domain/room';
import type { TextError } from '@/domain/text';
import type { TimePointMismatch } from '@/domain/time-point-mismatch';

import { formatDate, formatDateTime, formatNumber, formatYen } from './formatters';

/** A null `room` is Whole home. */
export function getRoomName(t: TFunction, room: Pick<Room, 'name' | 'kind'> | null): string {
  return room === null ? t('terms.wholeHome') : (room.name ?? t(`terms.roomKind.${room.kind}`));
}

export function getSymptomName(t: TFunction, symptom: Symptom | null): string {
  return symptom === null ? t('terms.photoOnly') : t(`terms.symptom.${symptom}`);
}

export function getSeverityLabel(t: TFunction, severity: Severity | null): string | null {
  return severity === null ? null : t('terms.severityValue', { severity: t(`terms.severity.${severity}`) });
}

type TitledRecord = Pick<
  RecordWithPhotos,
  'timePoint' | 'roomId' | 'roomPart' | 'symptom' | 'claimItemName' | 'photos'
>;

/** For example フローリング補修, 床のキズ, 床 or 写真のみ. */
export function getRecordTitle(t: TFunction, record: TitledRecord): string {
  if (record.claimItemName !== null) return record.claimItemName;
  if (isBillDocument(record)) return t('terms.billDocument');

  const part = record.roomPart === null ? null : t(`terms.roomPart.${record.roomPart}`);
  if (record.symptom === null) return part ?? t(record.photos.length > 0 ? 'terms.photoOnly' : 'terms.memo');

  const symptom = getSymptomName(t, record.symptom);
  if (part === null) return symptom;
  const isSurfaceDamage = record.symptom === 'scratch' || record.symptom === 'dirt';
  return isSurfaceDamage ? t('terms.damageOnPart', { part, symptom }) : joinLabels(t, [part, symptom]);
}

/** Joins the parts of a caption with the language's middle dot, skipping null and empty parts. */
export function joinLabels(t: TFunction, labels: readonly (string | null)[]): string {
  return labels.filter((label) => label !== null && label !== '').join(t('common.labelSeparator'));
}

export function getCaptureTimeLabel(t: TFunction, takenAt: LocalDateTime | null, language: Language): string {
  return takenAt === null ? t('terms.captureTimeUnknown') : formatDateTime(takenAt, language);
}

/** Says where the capture time came from, or only where the photo came from when it has none. */
export function getCaptureSourceLabel(
  t: TFunction,
  { captureSource, takenAt }: Pick<PhotoContent, 'captureSource' | 'takenAt'>,
): string {
  const isUndatedLibraryPhoto = captureSource === 'library' && takenAt === null;
  return t(`report.captureSource.${isUndatedLibraryPhoto ? 'undatedLibrary' : captureSource}`);
}

export function getTextErrorMessage(t: TFunction, error: TextError): string {
  if (error.type === 'empty') return t('common.validation.nameEmpty');
  return t('common.validation.tooLong', {
    maxLength: formatNumber(error.maxLength),
    length: formatNumber(error.length),
  });
}

export function getClaimAmountErrorMessage(t: TFunction, error: ClaimAmountError): string {
  return t(`common.validation.amount.${error.type}`, { maxAmount: formatYen(MAX_CLAIM_AMOUNT_YEN) });
}

export function getTimePointMismatchMessage(
  t: TFunction,
  mismatch: TimePointMismatch,
  language: Language,
): string {
  return t(`common.timePointMismatch.${mismatch.type}`, { date: formatDate(mismatch.tenancyDate, language) });
}
