import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import { indexById, type DataSet } from '@/domain/data-set';
import { groupBy } from '@/domain/group-by';
import { getPhotoFileName } from '@/domain/photo-file';
import { getRoomName } from '@/i18n/labels';

export const PHOTOS_CSV_FILE_NAME = 'photos.csv';

/** Without it, a Japanese Excel decodes the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
// A Japanese Excel also starts a formula at the full-width forms, which Papa Parse's default pattern lacks.
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@＝＋－＠−]/;

/** One row per photo. The file cell is empty for a photo whose file is not in `archivedFileUris`. */
export function createPhotosCsv(
  t: TFunction,
  dataSet: DataSet,
  archivedFileUris: ReadonlySet<string>,
): string {
  const residences = indexById(dataSet.residences);
  const rooms = indexById(dataSet.rooms);
  const photosByRecordId = groupBy(dataSet.photos, (photo) => photo.recordId);

  const header = [
    t('backup.csv.file'),
    t('terms.residence'),
    t('terms.room'),
    t('terms.timePointLabel'),
    t('backup.csv.captureTime'),
    t('terms.memo'),
  ];
  const rows = dataSet.records.flatMap((record) =>
    (photosByRecordId.get(record.id) ?? []).map((photo) => [
      archivedFileUris.has(photo.fileUri) ? getPhotoFileName(photo.fileUri) : '',
      residences.get(record.residenceId)?.name ?? '',
      getRoomName(t, record.roomId === null ? null : (rooms.get(record.roomId) ?? null)),
      t(`terms.timePoint.${record.timePoint}`),
      photo.takenAt?.replace('T', ' ') ?? '',
      record.memo,
    ]),
  );
  const csv = unparse([header, ...rows], { quotes: true, newline: '\r\n', escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
