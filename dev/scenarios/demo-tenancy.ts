import { DEFAULT_ROOM_KINDS } from '@/domain/room';

import { MOVE_IN_RECORDS, PRE_MOVE_OUT_RECORDS } from './demo-records';
import type { Tenancy, TenancyRecord } from './seed-tenancies';

/** The page of the bill, then its lines as printed. They total 146,300 yen. */
const BILL_ENTRIES: Omit<TenancyRecord, 'timePoint' | 'time'>[] = [
  { id: 'bill', roomId: null, photos: [{ name: 'bill' }] },
  {
    id: 'cleaning-charge',
    roomId: null,
    claimItemName: { ja: 'ハウスクリーニング', en: 'House cleaning' },
    claimAmountYen: 35_000,
  },
  {
    id: 'air-conditioner-charge',
    roomId: 'living',
    claimItemName: { ja: 'エアコン清掃', en: 'Air conditioner cleaning' },
    claimAmountYen: 12_000,
    roomPart: 'airConditioner',
  },
  {
    id: 'wall-charge',
    roomId: 'living',
    claimItemName: { ja: 'クロス張替え', en: 'Wallpaper replacement' },
    claimAmountYen: 21_600,
    roomPart: 'wall',
    earlierRecordIds: ['wall-out'],
  },
  {
    id: 'bedroom-charge',
    roomId: 'bedroom',
    claimItemName: { ja: 'クロス張替え', en: 'Wallpaper replacement' },
    claimAmountYen: 14_400,
    roomPart: 'wall',
    earlierRecordIds: ['bedroom-in'],
  },
  {
    id: 'floor-charge',
    roomId: 'living',
    claimItemName: { ja: 'フローリング補修', en: 'Flooring repair' },
    claimAmountYen: 18_000,
    roomPart: 'floor',
    earlierRecordIds: ['floor-out'],
  },
  {
    id: 'washroom-charge',
    roomId: 'washroom',
    claimItemName: { ja: 'クッションフロア張替え', en: 'Vinyl floor replacement' },
    claimAmountYen: 9_000,
    roomPart: 'floor',
  },
  {
    id: 'mold-charge',
    roomId: 'bath',
    claimItemName: { ja: '浴室カビ除去', en: 'Bathroom mold removal' },
    claimAmountYen: 8_000,
    roomPart: 'bathtub',
    earlierRecordIds: ['mold-in'],
  },
  {
    id: 'key-charge',
    roomId: null,
    claimItemName: { ja: '鍵交換', en: 'Key replacement' },
    claimAmountYen: 15_000,
  },
  {
    id: 'tax-charge',
    roomId: null,
    claimItemName: { ja: '消費税', en: 'Consumption tax' },
    claimAmountYen: 13_300,
  },
];

const BILL_RECORDS = BILL_ENTRIES.map((entry, index): TenancyRecord => ({
  ...entry,
  timePoint: 'postBilling',
  billedOn: '2027-04-08',
  time: `2027-04-10T19:${10 + index}:00`,
}));

export const DEMO_TENANCY: Tenancy = {
  id: 'demo',
  name: { ja: 'さくらハイツ 203', en: 'Sakura Heights 203' },
  moveInDate: '2023-03-28',
  moveOutDate: '2027-03-25',
  selectedTimePoint: 'preMoveOut',
  createdAt: '2023-03-28T01:25:00.000Z',
  rooms: DEFAULT_ROOM_KINDS.map((kind) => ({ id: kind, kind })),
  records: [...MOVE_IN_RECORDS, ...PRE_MOVE_OUT_RECORDS, ...BILL_RECORDS],
};
