import type { Result } from 'neverthrow';

import { deleteResidence, insertResidence, updateResidence } from '@/database/residences';
import { insertRoom } from '@/database/rooms';
import { setSetting } from '@/database/settings';
import { runInTransaction, type DatabaseError, type DatabaseServices } from '@/database/transaction';
import type { Residence } from '@/domain/residence';
import type { ResidenceFields } from '@/domain/residence-fields';
import { DEFAULT_ROOM_KINDS } from '@/domain/room';
import { commitPhotoRemoval } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';
import type { Services } from '@/services/services';

/** Creates the residence with the default rooms and makes it the active one. */
export function createResidence(
  services: DatabaseServices & Pick<Services, 'system'>,
  fields: ResidenceFields,
): Result<Residence, DatabaseError> {
  const { system } = services;
  const residence: Residence = {
    ...fields,
    id: system.createId(),
    selectedTimePoint: 'moveIn',
    createdAt: system.getCurrentTime().toISOString(),
  };
  return runInTransaction(services, (transaction) => {
    insertResidence(transaction, residence);
    DEFAULT_ROOM_KINDS.forEach((kind, sortOrder) =>
      insertRoom(transaction, {
        id: system.createId(),
        residenceId: residence.id,
        name: null,
        kind,
        sortOrder,
      }),
    );
    setSetting(transaction, 'activeResidenceId', residence.id);
    return residence;
  });
}

export function editResidence(
  services: DatabaseServices,
  residenceId: string,
  changes: ResidenceFields | Pick<Residence, 'selectedTimePoint'>,
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) => updateResidence(transaction, residenceId, changes));
}

export function activateResidence(
  services: DatabaseServices,
  residenceId: string,
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) =>
    setSetting(transaction, 'activeResidenceId', residenceId),
  );
}

/** Deletes the residence with its rooms, records, drafts and pending captures, then the photo files that nothing else uses. */
export function deleteResidenceWithPhotos(
  services: PhotoServices,
  residenceId: string,
): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => deleteResidence(transaction, residenceId));
}
