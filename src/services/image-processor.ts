import type { Size } from '@/domain/photo';
import type { JpegEncoding } from '@/domain/photo-file';

/** A JPEG in the cache directory. The caller moves or deletes it. */
export type EncodedImage = Size & { uri: string };

export type DecodedImage = {
  /** Writes an upright JPEG with no metadata. Never enlarges. Rejects when the disk is full. */
  encodeJpeg(encoding: JpegEncoding): Promise<EncodedImage>;
  /** Frees the native bitmap. */
  release(): Promise<void>;
};

export type ImageProcessor = {
  /**
   * Decodes a file and applies its EXIF orientation. Rejects when the file is not a decodable image.
   * A `reportedSize` above 25 megapixels makes the decoder downsample, to bound memory.
   */
  decodeImage(uri: string, reportedSize?: Size): Promise<DecodedImage>;
};
