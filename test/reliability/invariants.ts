import { sql } from 'drizzle-orm';

import { getPhotoFileName, getPhotoFileUri, PREVIEW_DIRECTORY } from '@/domain/photo-file';
import { RAW_FILE_DIRECTORY } from '@/photos/take-shot';

import { readPhotoHashes } from '../helpers/backup';
import type { TestServices } from '../helpers/test-services';

/**
 * Returns a description of each way in which the rows and the files disagree, once the launch tasks have run.
 * `acceptedFileUris` are photos that the app told the user it had stored, in a record or in a draft.
 */
export function listStorageViolations(
  { device, services }: TestServices,
  acceptedFileUris: string[],
): string[] {
  const listValues = (query: string): string[] =>
    services.database.values<[string]>(sql.raw(query)).map(([value]) => value);
  const listFileNames = (directoryPath: string): string[] =>
    device.fileStorage.listFilePaths(device.fileStorage.getDocumentUri(directoryPath));

  const referencedUris = listValues('SELECT file_uri FROM photos UNION SELECT file_uri FROM draft_photos');
  const referencedNames = referencedUris.map(getPhotoFileName);
  const photoHashes = readPhotoHashes(device);

  const violations = {
    'Row with no intact file': referencedUris.filter(
      (fileUri) => getPhotoFileUri(photoHashes[fileUri] ?? '') !== fileUri,
    ),
    'Accepted photo with no row': acceptedFileUris.filter((fileUri) => !referencedUris.includes(fileUri)),
    'File with no row': Object.keys(photoHashes).filter((fileUri) => !referencedUris.includes(fileUri)),
    'Preview with no row': listFileNames(PREVIEW_DIRECTORY).filter((name) => !referencedNames.includes(name)),
    'Raw camera file': listFileNames(RAW_FILE_DIRECTORY),
    'Unfinished queue entry': listValues(
      'SELECT file_uri FROM pending_file_deletions UNION SELECT id FROM pending_captures',
    ),
    'Dangling foreign key in table': listValues('PRAGMA foreign_key_check'),
    'Residence without its 8 rooms': listValues(
      'SELECT id FROM residences WHERE (SELECT count(*) FROM rooms WHERE residence_id = residences.id) != 8',
    ),
  };
  return Object.entries(violations).flatMap(([description, values]) =>
    values.map((value) => `${description}: ${value}`),
  );
}
