import { SYMPTOMS, type Symptom } from './condition-record';
import type { Room } from './room';
import { ROOM_PARTS, type RoomPart } from './room-part';
import { normalizeSearchText } from './text';

/** Further words of a pasted text are ignored, which keeps the SQL within SQLite's expression depth limit. */
const MAX_SEARCH_TERM_COUNT = 20;

/** One normalized word of a search, with the rooms, parts and symptoms whose displayed names contain it. */
export type SearchTerm = {
  text: string;
  roomIds: string[];
  matchesWholeHome: boolean;
  roomParts: RoomPart[];
  symptoms: Symptom[];
};

/** The names that the user sees, in the current language. */
export type SearchLabels = {
  /** A null `room` is Whole home. */
  getRoomName(room: Room | null): string;
  getPartName(roomPart: RoomPart): string;
  getSymptomName(symptom: Symptom): string;
};

/** Splits `searchText` at spaces. Blank text gives no terms. */
export function parseSearchTerms(
  searchText: string,
  rooms: readonly Room[],
  labels: SearchLabels,
): SearchTerm[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_TERM_COUNT).map((text) => {
    const isMatch = (name: string): boolean => normalizeSearchText(name).includes(text);
    return {
      text,
      roomIds: rooms.filter((room) => isMatch(labels.getRoomName(room))).map(({ id }) => id),
      matchesWholeHome: isMatch(labels.getRoomName(null)),
      roomParts: ROOM_PARTS.filter((roomPart) => isMatch(labels.getPartName(roomPart))),
      symptoms: SYMPTOMS.filter((symptom) => isMatch(labels.getSymptomName(symptom))),
    };
  });
}
