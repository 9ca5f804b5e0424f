// File systems limit a name to 255 bytes, and a code point takes up to 4 bytes in UTF-8.
const MAX_BASE_NAME_LENGTH = 58;
const MAX_SEGMENT_LENGTH = 30;
// Reserved on Windows, iOS or Android, or significant in a URI; plus control and format characters.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%&^`[\]{}\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Joins `segments` with underscores into a name that is valid on iOS, Android, macOS and Windows. */
export function createFileName(segments: readonly string[], extension: string): string {
  const baseName = segments
    .map((segment) => truncateText(sanitizeSegment(segment), MAX_SEGMENT_LENGTH))
    .filter((segment) => segment !== '')
    .join('_');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || 'untitled'}.${extension}`;
}

function sanitizeSegment(segment: string): string {
  return segment
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
}

function truncateText(text: string, maxLength: number): string {
  return [...text]
    .slice(0, maxLength)
    .join('')
    .replace(/[. ]+$/, '');
}
