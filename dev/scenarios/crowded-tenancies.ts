import { MAX_CLAIM_AMOUNT_YEN } from '@/domain/claim-amount';
import {
  MAX_CLAIM_ITEM_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_PHOTOS_PER_RECORD,
} from '@/domain/condition-record';
import { MAX_RESIDENCE_NAME_LENGTH } from '@/domain/residence';
import { MAX_ROOM_NAME_LENGTH, ROOM_KINDS } from '@/domain/room';

import { DEMO_TENANCY } from './demo-tenancy';
import type { LocalizedText, Tenancy, TenancyRecord } from './seed-tenancies';

const ROOM_COUNT = 25;
const RECORDED_ROOM_COUNT = 20;
const PHOTO_NAMES = ['living', 'floor-scratch-move-in', 'toilet', 'kitchen', 'door-dent'];

/** Repeats and truncates each text to exactly `length` characters. */
function fillText(ja: string, en: string, length: number): LocalizedText {
  const fill = (text: string): string => ''.padEnd(length, text).replace(/\s$/, '.');
  return { ja: fill(ja), en: fill(en) };
}

const LONG_MEMO = fillText(
  '窓の手前から壁際まで続く線キズ。入居の立会いで担当者に伝え、確認書にも記入した。\n',
  'A scratch runs from the window to the far wall. I showed it to the agent and noted it on the checklist.\n',
  MAX_MEMO_LENGTH,
);

function createRoomRecords(roomId: string, roomIndex: number): TenancyRecord[] {
  const photoCount = roomIndex === 0 ? MAX_PHOTOS_PER_RECORD : 1;
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    name: PHOTO_NAMES[(roomIndex + index) % PHOTO_NAMES.length] ?? 'living',
    marker: { x: 0.5, y: 0.6, radius: 0.2 },
  }));
  const fields = {
    roomId,
    roomPart: 'door',
    symptom: 'waterArea',
    severity: 'high',
    memo: LONG_MEMO,
  } as const;
  const moveIn: TenancyRecord = {
    ...fields,
    id: `${roomId}-in`,
    timePoint: 'moveIn',
    time: '2023-03-28T10:42:00',
    photos,
  };
  if (roomIndex % 2 === 1) return [moveIn];

  const preMoveOut: TenancyRecord = {
    ...fields,
    id: `${roomId}-out`,
    timePoint: 'preMoveOut',
    time: '2027-03-24T14:08:00',
    photos: photos.map((photo, index) => ({ ...photo, referencePhotoId: `${moveIn.id}-${index + 1}` })),
    earlierRecordIds: [moveIn.id],
  };
  const charge: TenancyRecord = {
    ...fields,
    id: `${roomId}-charge`,
    timePoint: 'postBilling',
    time: '2027-04-10T19:10:00',
    billedOn: '2027-04-08',
    claimItemName: fillText(
      'フローリング全面張替えおよび下地補修工事一式、',
      'Full flooring replacement and subfloor repair, ',
      MAX_CLAIM_ITEM_NAME_LENGTH,
    ),
    claimAmountYen: MAX_CLAIM_AMOUNT_YEN,
    earlierRecordIds: [preMoveOut.id],
  };
  return [moveIn, preMoveOut, charge];
}

const ROOMS = Array.from({ length: ROOM_COUNT }, (_, index) => ({
  id: `room${index + 1}`,
  kind: ROOM_KINDS[index % ROOM_KINDS.length] ?? 'other',
  name: fillText(
    `${index + 1}番 南東の角にあるウォークインクローゼット付きの広い洋室`,
    `${index + 1} Southeast bedroom with a walk-in closet`,
    MAX_ROOM_NAME_LENGTH,
  ),
}));

const OTHER_RESIDENCE_NAMES: LocalizedText[] = [
  { ja: '学生寮 B棟', en: 'Student dorm B' },
  { ja: 'コーポ青葉 101', en: 'Aoba Court 101' },
  { ja: 'メゾンひだまり 502', en: 'Maison Hidamari 502' },
];

/** Every text, count and amount at its limit, beside three other residences. */
export const CROWDED_TENANCIES: Tenancy[] = [
  ...OTHER_RESIDENCE_NAMES.map((name, index): Tenancy => ({
    id: `other${index + 1}`,
    name,
    moveInDate: null,
    moveOutDate: null,
    selectedTimePoint: 'moveIn',
    createdAt: `202${index}-04-01T00:00:00.000Z`,
    rooms: DEMO_TENANCY.rooms.map(({ kind }) => ({ id: `other${index + 1}-${kind}`, kind })),
    records: [],
  })),
  {
    ...DEMO_TENANCY,
    id: 'crowded',
    name: fillText(
      'グランドメゾン武蔵小杉ステーションフォレストタワー・イーストウイング2803号室',
      'Grand Maison Musashi-Kosugi Tower E 2803',
      MAX_RESIDENCE_NAME_LENGTH,
    ),
    rooms: ROOMS,
    records: ROOMS.slice(0, RECORDED_ROOM_COUNT).flatMap(({ id }, index) => createRoomRecords(id, index)),
  },
];
