import type { TimePoint } from '@/domain/time-point';

import { addLink, addRecord, addResidence } from '../../test/helpers/builders';
import { createTestServices } from '../../test/helpers/test-services';
import { getRetakeProgress } from './retakes';

test('getRetakeProgress is all zero with no move-in photo', async () => {
  const { services } = await createTestServices();
  const { residence, rooms } = addResidence(services);
  addRecord(services, rooms.living, { timePoint: 'preMoveOut' });

  expect(getRetakeProgress(services.database, residence.id)).toEqual({
    remainingCount: 0,
    skippedCount: 0,
    nextRoomId: null,
  });
});

test('getRetakeProgress names the first room that has a remaining photo', async () => {
  const { services } = await createTestServices();
  const { residence, rooms } = addResidence(services);
  addRecord(services, rooms.bath, { photos: [{}, {}] });
  addRecord(services, rooms.kitchen);
  addRecord(services, rooms.entrance, { photos: [{ isRetakeSkipped: true }] });

  expect(getRetakeProgress(services.database, residence.id)).toEqual({
    remainingCount: 3,
    skippedCount: 1,
    nextRoomId: rooms.kitchen.id,
  });
});

test('getRetakeProgress counts a retaken photo as neither remaining nor skipped', async () => {
  const { services } = await createTestServices();
  const { residence, rooms } = addResidence(services);
  const moveIn = addRecord(services, rooms.bath, { photos: [{}, { isRetakeSkipped: true }] });
  const photos = moveIn.photos.map(({ id }) => ({ referencePhotoId: id }));
  addLink(services, addRecord(services, rooms.bath, { timePoint: 'preMoveOut', photos }), moveIn);

  expect(getRetakeProgress(services.database, residence.id)).toMatchObject({
    remainingCount: 0,
    skippedCount: 0,
  });
});

test('getRetakeProgress counts Whole home after the rooms', async () => {
  const { services } = await createTestServices();
  const { residence, rooms } = addResidence(services);
  addRecord(services, residence);
  addRecord(services, rooms.balcony);

  expect(getRetakeProgress(services.database, residence.id)).toMatchObject({
    remainingCount: 2,
    nextRoomId: rooms.balcony.id,
  });
});

test.each([
  { timePoint: 'preMoveOut', photos: [{}], expectedRemainingCount: 0 },
  { timePoint: 'preMoveOut', photos: [], expectedRemainingCount: 2 },
  { timePoint: 'postBilling', photos: [{}], expectedRemainingCount: 2 },
] satisfies { timePoint: TimePoint; photos: object[]; expectedRemainingCount: number }[])(
  'a manual link from a $timePoint record with $photos.length photos leaves $expectedRemainingCount of 2',
  async ({ expectedRemainingCount, ...fields }) => {
    const { services } = await createTestServices();
    const { residence, rooms } = addResidence(services);
    const moveIn = addRecord(services, rooms.bath, { photos: [{}, {}] });
    addLink(services, addRecord(services, rooms.bath, fields), moveIn);

    expect(getRetakeProgress(services.database, residence.id).remainingCount).toBe(expectedRemainingCount);
  },
);
