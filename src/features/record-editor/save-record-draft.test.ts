import { getDraft, listDraftPhotos } from '@/database/drafts';
import { appendPhoto, getPhoto } from '@/database/photos';
import { listLinksOfRecords } from '@/database/record-links';
import { deleteRecords, getRecord, listRecords, moveRecords, updateRecord } from '@/database/records';
import { deleteRoom } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { getRecordDraftKey } from '@/domain/draft-key';
import { createAddDraft, createEditDraft, type RecordDraft } from '@/domain/record-draft';
import type { RecordForm } from '@/domain/record-form';
import { storeDraft } from '@/features/drafts/draft-storage';

import { addLink, addRecord, addResidence } from '../../../test/helpers/builders';
import { addDraftPhotos } from '../../../test/helpers/draft-photos';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { getFirstPhoto } from '../../../test/helpers/tenancy';
import { openRecordDraft } from './open-record-draft';
import { saveRecordDraft } from './save-record-draft';

const NEW_RECORD_ID = 'new-record';

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture();
});

function storeChanges(baseDraft: RecordDraft, changes: Partial<RecordForm>): RecordDraft {
  const draft = { ...baseDraft, form: { ...baseDraft.form, ...changes } };
  storeDraft(
    fixture.services,
    { key: getRecordDraftKey(draft.target), residenceId: draft.residenceId },
    draft,
  );
  return draft;
}

function storeNewDraft(changes: Partial<RecordForm>): RecordDraft {
  const location = {
    residenceId: fixture.residence.id,
    roomId: fixture.rooms.kitchen.id,
    timePoint: 'moveIn',
  } as const;
  return storeChanges(createAddDraft(NEW_RECORD_ID, location), changes);
}

function storeEdit(record: RecordWithPhotos, changes: Partial<RecordForm>): RecordDraft {
  return storeChanges(createEditDraft(record, []), changes);
}

function saveAndRead(draft: RecordDraft): RecordWithPhotos | null {
  expect(saveRecordDraft(fixture.services, draft).isOk()).toBe(true);
  return getRecord(fixture.services.database, draft.recordId);
}

test('moves the photos of the draft to the record, in order, and deletes the draft', async () => {
  const draft = storeNewDraft({});
  const draftKey = getRecordDraftKey(draft.target);
  const photoIds = await addDraftPhotos(fixture, draftKey, 3);
  expect(saveAndRead(draft)?.photos.map(({ id }) => id)).toEqual(photoIds);
  expect(getDraft(fixture.services.database, draftKey)).toBeNull();
});

test('saving one draft twice creates one record', () => {
  const draft = storeNewDraft({ memo: 'Stain' });
  saveAndRead(draft);
  saveAndRead(draft);
  expect(listRecords(fixture.services.database, { residenceId: fixture.residence.id })).toHaveLength(1);
});

test('an amount alone is not content', () => {
  const result = saveRecordDraft(fixture.services, storeNewDraft({ claimAmountText: '500' }));
  expect(result).toMatchObject({ error: { type: 'noContent' } });
});

test('a change of time point keeps the date of the bill', () => {
  const billedOn = '2027-04-10';
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { timePoint: 'postBilling', billedOn });
  expect(saveAndRead(storeEdit(record, { timePoint: 'preMoveOut' }))).toMatchObject({ billedOn });
});

test('an edit keeps createdAt and sets updatedAt', () => {
  const record = addRecord(fixture.services, fixture.rooms.kitchen);
  const updatedAt = '2030-01-01T00:00:00.000Z';
  jest.spyOn(fixture.services.system, 'getCurrentTime').mockReturnValue(new Date(updatedAt));
  expect(saveAndRead(storeEdit(record, { memo: 'Stain' }))).toMatchObject({
    createdAt: record.createdAt,
    updatedAt,
  });
});

test('an edit of the memo keeps the link and the reference photo of a retake', () => {
  const { services, rooms } = fixture;
  const earlierRecord = addRecord(services, rooms.kitchen);
  const photos = [{ referencePhotoId: earlierRecord.photos[0]?.id }];
  const record = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', photos });
  addLink(services, record, earlierRecord);
  const draft = storeChanges(createEditDraft(record, [earlierRecord.id]), { memo: 'Stain' });
  expect(saveAndRead(draft)?.photos).toEqual(record.photos);
  expect(listLinksOfRecords(services.database, [record.id])).toHaveLength(1);
});

test('a failure at the last statement leaves the record and the draft as they were', async () => {
  const { device, services, rooms } = fixture;
  const record = addRecord(services, rooms.kitchen);
  const draft = storeEdit(record, { memo: 'Stain', removedPhotoIds: record.photos.map(({ id }) => id) });
  const draftKey = getRecordDraftKey(draft.target);
  await addDraftPhotos(fixture, draftKey, 1);
  device.databaseDriver.onStatement = (sql) => {
    if (sql.startsWith('delete from "drafts"')) throw new Error('SQLITE_FULL');
  };
  expect(saveRecordDraft(services, draft)).toMatchObject({ error: { type: 'databaseFailed' } });
  expect(getRecord(services.database, record.id)).toEqual(record);
  expect(listDraftPhotos(services.database, draftKey)).toHaveLength(1);
});

describe('a replaced photo', () => {
  let moveInRecord: RecordWithPhotos;
  let retakeRecord: RecordWithPhotos;

  beforeEach(() => {
    const { services, rooms } = fixture;
    moveInRecord = addRecord(services, rooms.kitchen, { photos: [{}, {}] });
    const photos = [{ referencePhotoId: getFirstPhoto(moveInRecord).id }];
    retakeRecord = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', photos });
    addLink(services, retakeRecord, moveInRecord);
  });

  /** Returns the ID of the replacement. */
  async function replaceFirstPhoto(
    record: RecordWithPhotos,
    earlierRecordIds: string[] = [],
  ): Promise<string> {
    const draft = storeChanges(createEditDraft(record, earlierRecordIds), {});
    const [replacementId = ''] = await addDraftPhotos(fixture, getRecordDraftKey(draft.target), 1);
    const photoId = getFirstPhoto(record).id;
    saveAndRead(
      storeChanges(draft, { removedPhotoIds: [photoId], photoReplacements: [{ photoId, replacementId }] }),
    );
    return replacementId;
  }

  test('passes its position to the replacement', async () => {
    const replacementId = await replaceFirstPhoto(moveInRecord);
    expect(getRecord(fixture.services.database, moveInRecord.id)?.photos).toMatchObject([
      { id: replacementId },
      { id: moveInRecord.photos[1]?.id },
    ]);
  });

  test('passes its retake to the replacement', async () => {
    const replacementId = await replaceFirstPhoto(moveInRecord);
    expect(getPhoto(fixture.services.database, getFirstPhoto(retakeRecord).id)?.referencePhotoId).toBe(
      replacementId,
    );
  });

  test('passes its reference photo to the replacement', async () => {
    const replacementId = await replaceFirstPhoto(retakeRecord, [moveInRecord.id]);
    expect(getPhoto(fixture.services.database, replacementId)?.referencePhotoId).toBe(
      getFirstPhoto(moveInRecord).id,
    );
  });

  test('is only deleted when the replacement was removed from the draft', () => {
    const photoId = getFirstPhoto(moveInRecord).id;
    const photoReplacements = [{ photoId, replacementId: 'removed' }];
    const draft = storeEdit(moveInRecord, { removedPhotoIds: [photoId], photoReplacements });
    expect(saveAndRead(draft)?.photos).toEqual([moveInRecord.photos[1]]);
  });
});

describe('a stale draft', () => {
  test('keeps a field that changed meanwhile', () => {
    const { photos: _photos, ...record } = addRecord(fixture.services, fixture.rooms.kitchen);
    const draft = storeChanges(createEditDraft(record, []), { memo: 'Stain' });
    updateRecord(fixture.services.database, { ...record, symptom: 'dirt' });
    expect(saveAndRead(draft)).toMatchObject({ memo: 'Stain', symptom: 'dirt' });
  });

  test('keeps a photo that was added meanwhile', () => {
    const record = addRecord(fixture.services, fixture.rooms.kitchen);
    const draft = storeEdit(record, { removedPhotoIds: record.photos.map(({ id }) => id) });
    for (const photo of record.photos)
      appendPhoto(fixture.services.database, record.id, { ...photo, id: 'later' });
    expect(saveAndRead(draft)?.photos).toMatchObject([{ id: 'later' }]);
  });

  test('is refused when its photos and those of the record exceed 20', async () => {
    const record = addRecord(fixture.services, fixture.rooms.kitchen, {
      photos: Array.from({ length: 20 }, () => ({ seed: 1 })),
    });
    const draft = storeEdit(record, {});
    await addDraftPhotos(fixture, getRecordDraftKey(draft.target), 1);
    expect(saveRecordDraft(fixture.services, draft)).toMatchObject({
      error: { type: 'tooManyPhotos', excessCount: 1 },
    });
  });

  test('follows its record to another residence', () => {
    const record = addRecord(fixture.services, fixture.rooms.kitchen);
    const draft = storeEdit(record, { roomId: fixture.rooms.bath.id });
    const { residence, rooms } = addResidence(fixture.services);
    const location = { residenceId: residence.id, roomId: rooms.living.id };
    moveRecords(fixture.services.database, [record.id], { ...location, updatedAt: record.updatedAt });
    expect(saveAndRead(draft)).toMatchObject(location);
  });

  test('recreates a deleted record with its text and its added photos', async () => {
    const record = addRecord(fixture.services, fixture.rooms.kitchen, { symptom: 'dirt' });
    const draft = storeEdit(record, { memo: 'Stain' });
    const [photoId] = await addDraftPhotos(fixture, getRecordDraftKey(draft.target), 1);
    deleteRecords(fixture.services.database, [record.id]);
    expect(saveAndRead(draft)).toMatchObject({ memo: 'Stain', symptom: 'dirt', photos: [{ id: photoId }] });
  });

  test('is saved under Whole home when its room was deleted', () => {
    const draft = storeNewDraft({ memo: 'Stain' });
    deleteRoom(fixture.services.database, fixture.rooms.kitchen.id);
    expect(saveAndRead(draft)).toMatchObject({ memo: 'Stain', roomId: null });
  });
});

test('openRecordDraft ignores stored content that does not parse', () => {
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { memo: 'Stain' });
  const target = { type: 'edit', recordId: record.id } as const;
  storeDraft(
    fixture.services,
    { key: getRecordDraftKey(target), residenceId: record.residenceId },
    { form: 1 },
  );
  expect(openRecordDraft(fixture.services, target)).toMatchObject({
    isRestored: false,
    draft: { form: { memo: 'Stain' } },
  });
});
