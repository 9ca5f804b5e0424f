import type { CaptureDestination, RecordDestination } from '@/domain/capture-destination';
import type { RecordLocation } from '@/domain/condition-record';
import type { Room } from '@/domain/room';
import type { RoomPart } from '@/domain/room-part';
import type { TimePoint } from '@/domain/time-point';
import { processPendingCaptures } from '@/photos/capture-queue';
import { takeShot } from '@/photos/take-shot';

import { createJpeg } from './jpeg';
import type { TestServices } from './test-services';

export function getRoomLocation(room: Room, timePoint: TimePoint = 'moveIn'): RecordLocation {
  return { residenceId: room.residenceId, roomId: room.id, timePoint };
}

export function getPhotoOnlyDestination(room: Room, roomPart: RoomPart = 'wholeRoom'): RecordDestination {
  return { type: 'photoOnly', location: getRoomLocation(room), roomPart };
}

/** Takes a shot without a camera view and returns its photo ID. The import is still running. */
export async function queueShot(
  { device, services }: TestServices,
  destination: CaptureDestination,
  bytes: Uint8Array = createJpeg(),
): Promise<string> {
  const camera = { takePicture: async () => device.fileStorage.writeCacheFile('Camera', 'jpg', bytes) };
  return (await takeShot(services, { camera, destination, onLateShot: () => {} }))._unsafeUnwrap();
}

/** `queueShot`, which also waits for the queue. */
export async function importShot(context: TestServices, destination: CaptureDestination): Promise<string> {
  const photoId = await queueShot(context, destination);
  await processPendingCaptures(context.services);
  return photoId;
}
