import type { TFunction } from 'i18next';

import type { Room } from '@/domain/room';
import { countCodePoints } from '@/domain/text';
import { getRoomName } from '@/i18n/labels';

import type { Board } from './load-board';

const MAX_LISTED_ROOM_COUNT = 3;
const MAX_BUTTON_ROOM_NAME_LENGTH = 14;

/** The label of the Board's main button, and the room in which the camera opens. */
export type CaptureAction = { label: string; room: Room | undefined };

/** Rooms with move-in photos to retake come before rooms that are only unrecorded. */
export function getCaptureAction(t: TFunction, board: Board, isNarrow: boolean): CaptureAction {
  const { rooms, unrecordedRooms, retakeProgress } = board;
  const retakeRoom = rooms.find(({ id }) => id === retakeProgress?.nextRoomId);
  const room = retakeRoom ?? unrecordedRooms[0];
  if (room === undefined) {
    const hasWholeHomeRetakes = retakeProgress !== null && retakeProgress.remainingCount > 0;
    if (hasWholeHomeRetakes) return { label: t('board.action.continue'), room };
    const hasSkippedPhotos = retakeProgress !== null && retakeProgress.skippedCount > 0;
    return { label: t(hasSkippedPhotos ? 'board.action.retakeSkipped' : 'board.action.addPhotos'), room };
  }

  const hasStarted = unrecordedRooms.length < rooms.length;
  if (!hasStarted)
    return { label: t(retakeRoom ? 'board.action.startRetake' : 'board.action.startCapture'), room };

  const roomName = getRoomName(t, room);
  const isNameShown = !isNarrow && countCodePoints(roomName) <= MAX_BUTTON_ROOM_NAME_LENGTH;
  const label = isNameShown ? t('board.action.continueWith', { room: roomName }) : t('board.action.continue');
  return { label, room };
}

/** The line under the coverage figure, which says what is left to do. */
export function getCoverageHint(t: TFunction, board: Board): string {
  const { hasRecords, unrecordedRooms, retakeProgress } = board;
  if (!hasRecords) return t('board.hint.firstRecord');
  if (retakeProgress !== null && retakeProgress.remainingCount > 0) {
    return t('board.hint.retakesLeft', { count: retakeProgress.remainingCount });
  }
  if (unrecordedRooms.length > 0) return describeRemainingRooms(t, unrecordedRooms);
  if (retakeProgress !== null && retakeProgress.skippedCount > 0) {
    return t('board.hint.retakesSkipped', { count: retakeProgress.skippedCount });
  }
  return t('board.hint.complete');
}

function describeRemainingRooms(t: TFunction, rooms: readonly Room[]): string {
  // The "and N more" takes the position of the last name.
  const listedCount = rooms.length > MAX_LISTED_ROOM_COUNT ? MAX_LISTED_ROOM_COUNT - 1 : rooms.length;
  const roomNames = rooms
    .slice(0, listedCount)
    .map((room) => getRoomName(t, room))
    .join(t('common.listSeparator'));
  return listedCount === rooms.length
    ? t('board.hint.remainingRooms', { rooms: roomNames })
    : t('board.hint.manyRemainingRooms', { rooms: roomNames, moreCount: rooms.length - listedCount });
}
