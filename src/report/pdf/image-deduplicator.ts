import { PDFDict, PDFName, PDFRawStream, PDFRef, type PDFPageLeaf } from '@cantoo/pdf-lib';

const BYTES_PER_WORD = 4;
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * Returns a function that points a page's JPEG images to the identical images of earlier pages and deletes the
 * copies. The comparison section repeats photos that a later batch prints again.
 */
export function createImageDeduplicator(): (page: PDFPageLeaf) => void {
  const firstRefsByKey = new Map<string, PDFRef>();
  const replacementRefs = new Map<PDFRef, PDFRef>();

  return (page) => {
    const images = page.Resources()?.lookupMaybe(PDFName.XObject, PDFDict);
    if (images === undefined) return;

    for (const [name, ref] of images.entries()) {
      if (!(ref instanceof PDFRef)) continue;
      const image = page.context.lookup(ref);
      if (isOpaqueJpeg(image)) {
        const key = getContentKey(image.contents);
        const firstRef = firstRefsByKey.get(key) ?? ref;
        firstRefsByKey.set(key, firstRef);
        if (firstRef !== ref) {
          replacementRefs.set(ref, firstRef);
          page.context.delete(ref);
        }
      }
      // Another page of this batch may already have deleted the copy.
      images.set(name, replacementRefs.get(ref) ?? ref);
    }
  };
}

function isOpaqueJpeg(object: unknown): object is PDFRawStream {
  return (
    object instanceof PDFRawStream &&
    object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode') &&
    !object.dict.has(PDFName.of('SMask'))
  );
}

/** The length, a 32-bit hash of all whole words, and the remaining bytes. Words make it fast without a JIT. */
function getContentKey(bytes: Uint8Array): string {
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  // The copy starts at offset 0 of its buffer, which Int32Array requires.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  const { imul } = Math;
  let hash = 0;
  for (let index = 0; index < wordCount; index += 1) {
    hash = imul(hash ^ (hash >>> 15) ^ (words[index] ?? 0), HASH_MULTIPLIER);
  }
  return `${bytes.length}:${hash}:${bytes.subarray(wordCount * BYTES_PER_WORD).join()}`;
}
