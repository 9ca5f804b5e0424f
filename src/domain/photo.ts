import type { LocalDateTime, Timestamp } from './date-time';

export const CAPTURE_SOURCES = ['camera', 'library'] as const;
export type CaptureSource = (typeof CAPTURE_SOURCES)[number];

export type Size = { width: number; height: number };

/** `x` and `y` are fractions of the image's width and height; `radius` is a fraction of its shorter side. */
export type PhotoMarker = { x: number; y: number; radius: number };

/** An imported image with its capture data, whether a record or a draft owns it. */
export type PhotoContent = Size & {
  id: string;
  /** Relative to the document directory, whose absolute path changes on an iOS update. */
  fileUri: string;
  takenAt: LocalDateTime | null;
  utcOffsetMinutes: number | null;
  captureSource: CaptureSource;
  importedAt: Timestamp;
  markers: PhotoMarker[];
  sortOrder: number;
};

export type Photo = PhotoContent & {
  recordId: string;
  /** The photo that this one retakes. Cleared when the link between the two records is removed. */
  referencePhotoId: string | null;
  /** True when the user skipped this move-in photo in the retake flow. */
  isRetakeSkipped: boolean;
};

export type DraftPhoto = PhotoContent & { draftKey: string };
