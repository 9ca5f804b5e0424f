import { getDraft } from '@/database/drafts';
import { listLinksOfResidence } from '@/database/record-links';
import { deleteRoom } from '@/database/rooms';
import { createBillLine, type BillLine } from '@/domain/bill';
import { isBillDocument } from '@/domain/condition-record';
import { getBillDraftKey } from '@/domain/draft-key';
import { storeDraft } from '@/features/drafts/draft-storage';

import { addRecord } from '../../../test/helpers/builders';
import { addDraftPhotos } from '../../../test/helpers/draft-photos';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';
import { saveBill } from './save-bill';

let fixture: ResidenceFixture;
let draftKey: string;

beforeEach(async () => {
  fixture = await createResidenceFixture();
  draftKey = getBillDraftKey(fixture.residence.id);
  storeDraft(fixture.services, { key: draftKey, residenceId: fixture.residence.id }, {});
});

function saveLines(lines: Partial<BillLine>[]): ReturnType<typeof saveBill> {
  const form = {
    billedOn: '2027-04-10',
    lines: lines.map((fields, index) => createBillLine(`line-${index}`, fields)),
  };
  return saveBill(fixture.services, fixture.residence.id, form);
}

test('each line becomes an After-billing record with the date of the bill', () => {
  const roomId = fixture.rooms.living.id;
  saveLines([{ claimItemName: ' クロス張替え ', claimAmountText: '21,600円', roomId, roomPart: 'wall' }]);
  expect(listSavedRecords(fixture)).toMatchObject([
    {
      timePoint: 'postBilling',
      claimItemName: 'クロス張替え',
      claimAmountYen: 21600,
      roomId,
      roomPart: 'wall',
      billedOn: '2027-04-10',
      symptom: null,
    },
  ]);
});

test('the pages become one bill document', async () => {
  await addDraftPhotos(fixture, draftKey, 2);
  saveLines([{ claimItemName: 'Tax' }]);
  expect(listSavedRecords(fixture).filter(isBillDocument)).toMatchObject([{ photos: [{}, {}] }]);
});

test('the records keep the order of the lines, whatever their IDs', () => {
  saveLines(['c', 'a', 'b'].map((id) => ({ id, claimItemName: id })));
  expect(listSavedRecords(fixture).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test('a blank line is ignored', () => {
  saveLines([{ claimItemName: 'Tax' }, { claimItemName: '　', roomId: fixture.rooms.bath.id }]);
  expect(listSavedRecords(fixture)).toHaveLength(1);
});

test('a line with a memo and no amount is saved with no amount', () => {
  saveLines([{ memo: '値引き 5,000円' }]);
  expect(listSavedRecords(fixture)).toMatchObject([{ memo: '値引き 5,000円', claimAmountYen: null }]);
});

test('a line is linked to the records of its room that still exist', () => {
  const { services, rooms, residence } = fixture;
  const earlierRecordId = addRecord(services, rooms.living).id;
  const otherRoomRecordId = addRecord(services, rooms.bath).id;
  saveLines([
    {
      claimItemName: 'Floor',
      roomId: rooms.living.id,
      earlierRecordIds: [earlierRecordId, otherRoomRecordId, 'deleted'],
    },
  ]);
  expect(listLinksOfResidence(services.database, residence.id)).toEqual([
    { recordId: 'line-0', earlierRecordId },
  ]);
});

test('a line whose room was deleted is saved under Whole home', () => {
  deleteRoom(fixture.services.database, fixture.rooms.bath.id);
  saveLines([{ claimItemName: 'Mould', roomId: fixture.rooms.bath.id }]);
  expect(listSavedRecords(fixture)).toMatchObject([{ roomId: null }]);
});

test('one invalid line blocks the whole bill', () => {
  const result = saveLines([{ claimItemName: 'Tax' }, { claimItemName: 'Key', claimAmountText: '12.5' }]);
  expect(result).toMatchObject({ error: { type: 'invalidLine', line: { id: 'line-1' } } });
  expect(listSavedRecords(fixture)).toEqual([]);
});

test('a failure at the last statement saves nothing and keeps the draft', () => {
  fixture.device.databaseDriver.onStatement = (sql) => {
    if (sql.startsWith('delete from "drafts"')) throw new Error('SQLITE_FULL');
  };
  expect(saveLines([{ claimItemName: 'Tax' }])).toMatchObject({ error: { type: 'databaseFailed' } });
  expect(listSavedRecords(fixture)).toEqual([]);
  expect(getDraft(fixture.services.database, draftKey)).not.toBeNull();
});
