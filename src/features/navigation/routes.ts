import type { Href } from 'expo-router';

import type { TimePoint } from '@/domain/time-point';

/** Stands for `roomId: null` in a URL. */
const WHOLE_HOME_PARAMETER = 'whole-home';

function toRoomParameter(roomId: string | null): string {
  return roomId ?? WHOLE_HOME_PARAMETER;
}

export function parseRoomParameter(parameter: string): string | null {
  return parameter === WHOLE_HOME_PARAMETER ? null : parameter;
}

/** Routes that name no residence apply to the active one. */
export const routes = {
  onboarding: (): Href => '/onboarding',
  board: (): Href => '/',
  export: (): Href => '/export',
  room: (roomId: string | null): Href => ({
    pathname: '/room/[roomId]',
    params: { roomId: toRoomParameter(roomId) },
  }),
  manageRooms: (): Href => '/rooms',
  addResidence: (): Href => '/residence',
  editResidence: (residenceId: string): Href => ({ pathname: '/residence', params: { residenceId } }),
  /** `earlierRecordId` links the new record to that record, as "Add charge" does. */
  addRecord: (params: { roomId: string | null; timePoint: TimePoint; earlierRecordId?: string }): Href => ({
    pathname: '/record-editor',
    params: { ...params, roomId: toRoomParameter(params.roomId) },
  }),
  editRecord: (recordId: string): Href => ({ pathname: '/record-editor', params: { recordId } }),
  /** Continuous capture; at Before move-out, retake. Without `roomId` it starts at the first incomplete room. */
  capture: (params: { timePoint: TimePoint; roomId?: string }): Href => ({ pathname: '/capture', params }),
  /** Retakes the photos of one move-in record. */
  retakeRecord: (retakeRecordId: string): Href => ({ pathname: '/capture', params: { retakeRecordId } }),
  /** Adds up to `maxPhotoCount` shots to a stored draft. `title` and `subtitle` name the destination. */
  draftCamera: (params: {
    draftKey: string;
    maxPhotoCount: number;
    title: string;
    subtitle: string;
  }): Href => ({
    pathname: '/camera',
    params,
  }),
  photoImport: (): Href => '/photo-import',
  /** Shows the photos `photoIds`, saved or in a draft, starting at `photoId`. */
  photoViewer: (photoIds: readonly string[], photoId: string): Href => ({
    pathname: '/photo-viewer',
    params: { photoIds: photoIds.join(','), photoId },
  }),
  compare: (params: { firstPhotoId: string; secondPhotoId?: string }): Href => ({
    pathname: '/compare',
    params,
  }),
  billEntry: (): Href => '/bill-entry',
  backup: (): Href => '/backup',
  restore: (): Href => '/restore',
  advice: (): Href => '/advice',
  privacyPolicy: (): Href => '/privacy-policy',
  disclaimer: (): Href => '/disclaimer',
};
