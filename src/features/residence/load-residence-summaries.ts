import { listRoomCoverPhotos } from '@/database/cover-photos';
import { listRecordCounts } from '@/database/record-counts';
import { getActiveResidence, listResidences } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import type { Photo } from '@/domain/photo';
import { sumRecordCounts } from '@/domain/record-totals';
import type { Residence } from '@/domain/residence';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

export type ResidenceSummary = {
  residence: Residence;
  isActive: boolean;
  recordCount: number;
  coverPhoto: Photo | null;
};

export function loadResidenceSummaries({ database }: Pick<Services, 'database'>): ResidenceSummary[] {
  const activeResidence = getActiveResidence(database);
  return listResidences(database).map((residence) => ({
    residence,
    isActive: residence.id === activeResidence?.id,
    recordCount: sumRecordCounts(listRecordCounts(database, residence.id)).recordCount,
    coverPhoto: findCoverPhoto(database, residence.id),
  }));
}

/** Prefers the living room, by which a residence is recognised most easily. */
function findCoverPhoto(database: Database, residenceId: string): Photo | null {
  const livingRoom = listRooms(database, residenceId).find(({ kind }) => kind === 'living');
  const coverPhotos = [
    ...listRoomCoverPhotos(database, residenceId, 'moveIn'),
    ...listRoomCoverPhotos(database, residenceId, 'preMoveOut'),
  ];
  return coverPhotos.find(({ roomId }) => roomId === livingRoom?.id) ?? coverPhotos[0] ?? null;
}
