export const MAX_ROOM_NAME_LENGTH = 30;

export const DEFAULT_ROOM_KINDS = [
  'entrance',
  'living',
  'kitchen',
  'bath',
  'toilet',
  'washroom',
  'bedroom',
  'balcony',
] as const;
export const ROOM_KINDS = [...DEFAULT_ROOM_KINDS, 'other'] as const;
export type RoomKind = (typeof ROOM_KINDS)[number];

export type Room = {
  id: string;
  residenceId: string;
  /** Null until the user names the room; the UI then shows `kind` in the current language. */
  name: string | null;
  kind: RoomKind;
  sortOrder: number;
};
