import { index, integer, primaryKey, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CaptureDestination } from '@/domain/capture-destination';
import type { Severity, Symptom } from '@/domain/condition-record';
import type { CaptureSource, PhotoMarker } from '@/domain/photo';
import type { RoomKind } from '@/domain/room';
import type { RoomPart } from '@/domain/room-part';
import type { TimePoint } from '@/domain/time-point';

export const residences = sqliteTable('residences', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  moveInDate: text('move_in_date'),
  moveOutDate: text('move_out_date'),
  selectedTimePoint: text('selected_time_point').$type<TimePoint>().notNull(),
  createdAt: text('created_at').notNull(),
});

export const rooms = sqliteTable(
  'rooms',
  {
    id: text('id').primaryKey(),
    residenceId: text('residence_id')
      .notNull()
      .references(() => residences.id, { onDelete: 'cascade' }),
    name: text('name'),
    kind: text('kind').$type<RoomKind>().notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [index('rooms_by_residence').on(table.residenceId, table.sortOrder)],
);

export const records = sqliteTable(
  'records',
  {
    id: text('id').primaryKey(),
    residenceId: text('residence_id')
      .notNull()
      .references(() => residences.id, { onDelete: 'cascade' }),
    roomId: text('room_id').references(() => rooms.id),
    timePoint: text('time_point').$type<TimePoint>().notNull(),
    roomPart: text('room_part').$type<RoomPart>(),
    symptom: text('symptom').$type<Symptom>(),
    severity: text('severity').$type<Severity>(),
    memo: text('memo').notNull(),
    claimAmountYen: integer('claim_amount_yen'),
    claimItemName: text('claim_item_name'),
    billedOn: text('billed_on'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    /** Derived from `memo` and `claimItemName`, because SQLite cannot apply NFKC. */
    searchText: text('search_text').notNull(),
  },
  (table) => [
    // Covers the counts and totals of the Board and the Ledger, and yields a room's records in display order.
    index('records_by_location').on(
      table.residenceId,
      table.timePoint,
      table.roomId,
      table.createdAt,
      table.id,
      table.claimAmountYen,
    ),
    index('records_by_room').on(table.roomId),
  ],
);

export const recordLinks = sqliteTable(
  'record_links',
  {
    recordId: text('record_id')
      .notNull()
      .references(() => records.id, { onDelete: 'cascade' }),
    earlierRecordId: text('earlier_record_id')
      .notNull()
      .references(() => records.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.earlierRecordId] }),
    index('record_links_by_earlier_record').on(table.earlierRecordId),
  ],
);

const photoContentColumns = {
  id: text('id').primaryKey(),
  fileUri: text('file_uri').notNull(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  takenAt: text('taken_at'),
  utcOffsetMinutes: integer('utc_offset_minutes'),
  captureSource: text('capture_source').$type<CaptureSource>().notNull(),
  importedAt: text('imported_at').notNull(),
  markers: text('markers', { mode: 'json' }).$type<PhotoMarker[]>().notNull(),
  sortOrder: integer('sort_order').notNull(),
};

export const photos = sqliteTable(
  'photos',
  {
    ...photoContentColumns,
    recordId: text('record_id')
      .notNull()
      .references(() => records.id, { onDelete: 'cascade' }),
    referencePhotoId: text('reference_photo_id').references((): AnySQLiteColumn => photos.id, {
      onDelete: 'set null',
    }),
    isRetakeSkipped: integer('is_retake_skipped', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    // Also covers the Board's count of photos left to retake.
    index('photos_by_record').on(table.recordId, table.sortOrder, table.id, table.isRetakeSkipped),
    index('photos_by_file').on(table.fileUri),
    index('photos_by_reference').on(table.referencePhotoId),
  ],
);

/** Unsaved state of one flow (editor, bill entry, bulk import). Each flow defines and parses its own `content`. */
export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  residenceId: text('residence_id')
    .notNull()
    .references(() => residences.id, { onDelete: 'cascade' }),
  content: text('content', { mode: 'json' }).$type<unknown>().notNull(),
  updatedAt: text('updated_at').notNull(),
});

/** Photos that a draft added. They are rows of their own, so an import and a keystroke never write the same row. */
export const draftPhotos = sqliteTable(
  'draft_photos',
  {
    ...photoContentColumns,
    draftKey: text('draft_key')
      .notNull()
      .references(() => drafts.key, { onDelete: 'cascade' }),
  },
  (table) => [
    index('draft_photos_by_draft').on(table.draftKey, table.sortOrder),
    index('draft_photos_by_file').on(table.fileUri),
  ],
);

export const pendingCaptures = sqliteTable('pending_captures', {
  /** Shutter order. */
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  /** Becomes the ID of the photo. */
  id: text('id').notNull().unique(),
  /** Relative to the document directory. */
  rawFileUri: text('raw_file_uri').notNull(),
  takenAt: text('taken_at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes'),
  destination: text('destination', { mode: 'json' }).$type<CaptureDestination>().notNull(),
});

export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
  id: text('id').primaryKey(),
  /** Relative to the document directory. One row covers the full-size file and its preview. */
  fileUri: text('file_uri').notNull().unique(),
  attempts: integer('attempts').notNull(),
  lastError: text('last_error'),
});

export const entitlements = sqliteTable('entitlements', {
  productId: text('product_id').primaryKey(),
  owned: integer('owned', { mode: 'boolean' }).notNull(),
  /** True while a konbini payment or an Ask to Buy request is open. */
  isPending: integer('is_pending', { mode: 'boolean' }).notNull(),
  lastCheckedAt: text('last_checked_at'),
  /** Time of the first check in the current run of empty purchase lists. */
  emptySince: text('empty_since'),
});

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).$type<unknown>().notNull(),
});
