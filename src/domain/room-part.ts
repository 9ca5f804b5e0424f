import type { RoomKind } from './room';

export const ROOM_PARTS = [
  'wholeRoom',
  'floor',
  'wall',
  'ceiling',
  'door',
  'lighting',
  'lock',
  'intercom',
  'shoeCabinet',
  'mailbox',
  'window',
  'closet',
  'airConditioner',
  'outlets',
  'sink',
  'stove',
  'extractorFan',
  'cabinet',
  'waterHeater',
  'bathtub',
  'shower',
  'mirror',
  'drain',
  'basin',
  'washerPan',
  'toiletBowl',
  'tank',
  'railing',
  'laundryBracket',
  'other',
] as const;
export type RoomPart = (typeof ROOM_PARTS)[number];

const INDOOR_PARTS = ['wholeRoom', 'floor', 'wall', 'ceiling', 'door', 'lighting'] as const;
const LIVING_SPACE_PARTS = [
  ...INDOOR_PARTS,
  'window',
  'closet',
  'airConditioner',
  'outlets',
  'other',
] as const;

const PARTS_BY_ROOM_KIND: Record<RoomKind, readonly RoomPart[]> = {
  entrance: [...INDOOR_PARTS, 'lock', 'intercom', 'shoeCabinet', 'mailbox', 'other'],
  living: LIVING_SPACE_PARTS,
  kitchen: [...INDOOR_PARTS, 'sink', 'stove', 'extractorFan', 'cabinet', 'waterHeater', 'other'],
  bath: [...INDOOR_PARTS, 'bathtub', 'shower', 'mirror', 'drain', 'extractorFan', 'other'],
  toilet: [...INDOOR_PARTS, 'toiletBowl', 'tank', 'extractorFan', 'other'],
  washroom: [...INDOOR_PARTS, 'basin', 'mirror', 'washerPan', 'other'],
  bedroom: LIVING_SPACE_PARTS,
  balcony: ['wholeRoom', 'floor', 'wall', 'door', 'railing', 'laundryBracket', 'drain', 'other'],
  other: LIVING_SPACE_PARTS,
};

/** The parts follow the national guideline's move-in and move-out checklist. */
export function getRoomParts(roomKind: RoomKind): readonly RoomPart[] {
  return PARTS_BY_ROOM_KIND[roomKind];
}

/** The parts that a Whole-home record, such as a charge for all the wallpaper, can name. */
export const WHOLE_HOME_PARTS: readonly RoomPart[] = [
  'floor',
  'wall',
  'ceiling',
  'door',
  'window',
  'lighting',
  'lock',
  'airConditioner',
  'waterHeater',
  'other',
];
