import type { ConditionRecord } from './condition-record';
import { groupBy } from './group-by';
import type { Photo } from './photo';
import type { RecordLink } from './record-link';
import type { Residence } from './residence';
import type { Room } from './room';

/** The saved rows of one or more residences. Drafts, queues, settings and the entitlement are not part of it. */
export type DataSet = {
  residences: Residence[];
  rooms: Room[];
  records: ConditionRecord[];
  recordLinks: RecordLink[];
  photos: Photo[];
};

/** Photos can share a file, so the result can be shorter than `photos`. */
export function listFileUris(photos: readonly Pick<Photo, 'fileUri'>[]): string[] {
  return [...new Set(photos.map((photo) => photo.fileUri))];
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function getLinkKey({ recordId, earlierRecordId }: RecordLink): string {
  return `${recordId} ${earlierRecordId}`;
}

export type ResidenceContent = { residence: Residence; recordCount: number; photos: Photo[] };

export function listResidenceContents({ residences, records, photos }: DataSet): ResidenceContent[] {
  const recordsById = indexById(records);
  const recordsByResidenceId = groupBy(records, (record) => record.residenceId);
  const photosByResidenceId = groupBy(photos, (photo) => recordsById.get(photo.recordId)?.residenceId);
  return residences.map((residence) => ({
    residence,
    recordCount: recordsByResidenceId.get(residence.id)?.length ?? 0,
    photos: photosByResidenceId.get(residence.id) ?? [],
  }));
}
