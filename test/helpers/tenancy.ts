import type { RecordWithPhotos } from '@/domain/condition-record';
import type { Photo } from '@/domain/photo';

import { addLink, addRecord } from './builders';
import { createResidenceFixture, type ResidenceFixture } from './residence-fixture';

export type Tenancy = ResidenceFixture & {
  moveInRecord: RecordWithPhotos;
  moveInPhoto: Photo;
  retakeRecord: RecordWithPhotos;
  retakePhoto: Photo;
  chargeRecord: RecordWithPhotos;
};

export function getFirstPhoto({ id, photos: [photo] }: RecordWithPhotos): Photo {
  if (photo === undefined) throw new Error(`Record ${id} has no photo`);
  return photo;
}

/** A phone with one kitchen scratch at all three time points: 3 linked records and 2 photos. */
export async function createTenancy(): Promise<Tenancy> {
  const fixture = await createResidenceFixture();
  const { device, services, rooms } = fixture;
  const moveInRecord = addRecord(services, rooms.kitchen, { symptom: 'scratch', memo: '床のキズ' });
  const moveInPhoto = getFirstPhoto(moveInRecord);
  const retakeRecord = addRecord(services, rooms.kitchen, {
    timePoint: 'preMoveOut',
    photos: [{ referencePhotoId: moveInPhoto.id }],
  });
  const chargeRecord = addRecord(services, rooms.kitchen, {
    timePoint: 'postBilling',
    claimItemName: 'フローリング補修',
    claimAmountYen: 18_000,
    photos: [],
  });
  addLink(services, retakeRecord, moveInRecord);
  addLink(services, chargeRecord, retakeRecord);
  // The builders' timestamps can run a few milliseconds ahead of the clock.
  device.system.advanceTime(1000);
  const retakePhoto = getFirstPhoto(retakeRecord);
  return { ...fixture, moveInRecord, moveInPhoto, retakeRecord, retakePhoto, chargeRecord };
}
