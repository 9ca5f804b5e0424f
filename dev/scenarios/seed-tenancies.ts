import { appendPhoto } from '@/database/photos';
import { setRecordLinks } from '@/database/record-links';
import { insertRecord } from '@/database/records';
import { getCaptureTime } from '@/domain/capture-time';
import { createBlankRecord, type ConditionRecord } from '@/domain/condition-record';
import type { LocalDateTime } from '@/domain/date-time';
import type { Language } from '@/domain/language';
import type { PhotoContent, PhotoMarker } from '@/domain/photo';
import { getPhotoFileUri, limitImageSize, PREVIEW_IMAGE_ENCODING } from '@/domain/photo-file';
import type { Residence } from '@/domain/residence';
import type { RoomKind } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import type { FakeDevice } from '../../test/fakes/fake-device';
import { seedPhotoFiles, seedResidence } from '../../test/fakes/seed-data';

export type LocalizedText = Record<Language, string>;

/** `name` is a file of dev/public/demo-photos, without its extension. The photo's ID is `<record ID>-<number>`. */
export type TenancyPhoto = { name: string; marker?: PhotoMarker; referencePhotoId?: string };

export type TenancyRecord = Pick<ConditionRecord, 'id' | 'roomId' | 'timePoint'> &
  Partial<Pick<ConditionRecord, 'roomPart' | 'symptom' | 'severity' | 'claimAmountYen' | 'billedOn'>> & {
    /** When the record was created and its photos were taken. */
    time: LocalDateTime;
    memo?: LocalizedText;
    claimItemName?: LocalizedText;
    photos?: TenancyPhoto[];
    earlierRecordIds?: string[];
  };

/** A residence with its content. IDs are readable, so that a URL can name a room, a record or a photo. */
export type Tenancy = Omit<Residence, 'name'> & {
  name: LocalizedText;
  rooms: { id: string; kind: RoomKind; name?: LocalizedText }[];
  /** A record comes after the records that it links to. */
  records: TenancyRecord[];
};

export type SeedOptions = {
  language: Language;
  selectedTimePoint?: TimePoint;
  readDemoPhoto(photoName: string): Promise<Uint8Array>;
};

type SeedServices = Pick<FakeDevice, 'fileStorage' | 'imageProcessor'> & { database: Database };

type StoredImage = Pick<PhotoContent, 'fileUri' | 'width' | 'height'>;

/** The last tenancy becomes the active residence. */
export async function seedTenancies(
  services: SeedServices,
  tenancies: Tenancy[],
  options: SeedOptions,
): Promise<void> {
  const { database } = services;
  const { language } = options;
  const imagesByName = new Map<string, StoredImage>();

  for (const { name, rooms, records, ...residence } of tenancies) {
    const selectedTimePoint = options.selectedTimePoint ?? residence.selectedTimePoint;
    seedResidence(
      database,
      { ...residence, name: name[language], selectedTimePoint },
      rooms.map((room, sortOrder) => ({
        ...room,
        residenceId: residence.id,
        name: room.name?.[language] ?? null,
        sortOrder,
      })),
    );

    for (const { time, memo, claimItemName, photos = [], earlierRecordIds, ...record } of records) {
      const createdAt = new Date(time).toISOString();
      insertRecord(database, {
        ...createBlankRecord(record.id, { ...record, residenceId: residence.id }, createdAt),
        ...record,
        memo: memo?.[language] ?? '',
        claimItemName: claimItemName?.[language] ?? null,
      });
      if (earlierRecordIds !== undefined) setRecordLinks(database, record.id, earlierRecordIds);

      for (const [index, photo] of photos.entries()) {
        const image =
          imagesByName.get(photo.name) ??
          (await storeImage(services, await options.readDemoPhoto(photo.name)));
        imagesByName.set(photo.name, image);
        const content = {
          ...image,
          ...getCaptureTime(new Date(time)),
          id: `${record.id}-${index + 1}`,
          captureSource: 'camera' as const,
          importedAt: createdAt,
          markers: photo.marker === undefined ? [] : [photo.marker],
        };
        appendPhoto(database, record.id, content, photo.referencePhotoId);
      }
    }
  }
}

/** The demo photos are already within the full-size limit, so only the preview is encoded. */
async function storeImage(
  { fileStorage, imageProcessor }: SeedServices,
  bytes: Uint8Array,
): Promise<StoredImage> {
  const sourceUri = fileStorage.writeCacheFile('Demo', 'jpg', bytes);
  const fileUri = getPhotoFileUri(await fileStorage.calculateSha256(sourceUri));
  fileStorage.deleteFile(sourceUri);

  const size = await imageProcessor.codec.readSize(bytes);
  const { maxSidePx, quality } = PREVIEW_IMAGE_ENCODING;
  const preview = await imageProcessor.codec.encodeJpeg(bytes, limitImageSize(size, maxSidePx), quality);
  seedPhotoFiles(fileStorage, fileUri, { full: bytes, preview });
  return { ...size, fileUri };
}
