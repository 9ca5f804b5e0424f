import type { TFunction } from 'i18next';

import type { Room } from '@/domain/room';
import { getRoomName } from '@/i18n/labels';

import type { Option } from './option-sheet';
import { getRoomIcon } from './term-icons';

/** Returns an option per room, then Whole home with the value null. */
export function getRoomOptions(t: TFunction, rooms: readonly Room[]): Option<string | null>[] {
  return [...rooms, null].map((room) => ({
    value: room?.id ?? null,
    label: getRoomName(t, room),
    icon: getRoomIcon(room),
  }));
}
