import {
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFStream,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

// The comment of four bytes above 127 marks the file as binary.
const HEADER = '%PDF-1.7\n%\x81\x81\x81\x81\n';
const CHUNK_SIZE_BYTES = 1_000_000;

export type WriteChunk = (chunk: Uint8Array) => void;

/**
 * Writes the objects of `context` in several steps and then releases them. `PDFDocument.save` would hold the
 * whole file in memory twice, and it copies every image byte by byte in JavaScript.
 */
export class PdfFileWriter {
  private readonly context: PDFContext;
  private readonly writeChunk: WriteChunk;
  private readonly offsetsByObjectNumber = new Map<number, number>();
  private pendingParts: Uint8Array[] = [];
  private pendingSizeBytes = 0;
  private sizeBytes = 0;

  constructor(context: PDFContext, writeChunk: WriteChunk) {
    this.context = context;
    this.writeChunk = writeChunk;
    this.append(typedArrayFor(HEADER));
  }

  /** Writes the images, page contents and fonts, which never change again, and removes them from the context. */
  writeFinalObjects(): void {
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      const isFont = object instanceof PDFDict && object.get(PDFName.Type) === PDFName.Font;
      if (object instanceof PDFRawStream || isFont) this.writeObject(ref, object);
    }
  }

  /** Writes the remaining objects, the cross-reference table and the trailer. Returns the file's size. */
  finish(): number {
    for (const [ref, object] of this.context.enumerateIndirectObjects()) this.writeObject(ref, object);

    const entryCount = this.context.largestObjectNumber + 1;
    const entries = Array.from({ length: entryCount }, (_, objectNumber) => {
      const offset = this.offsetsByObjectNumber.get(objectNumber);
      return offset === undefined
        ? '0000000000 65535 f \n'
        : `${String(offset).padStart(10, '0')} 00000 n \n`;
    });
    const { Root, Info } = this.context.trailerInfo;
    const trailer = this.context.obj({ Size: entryCount, Root, Info }).toString();
    const table = `xref\n0 ${entryCount}\n${entries.join('')}`;
    this.append(typedArrayFor(`${table}trailer\n${trailer}\nstartxref\n${this.sizeBytes}\n%%EOF\n`));
    this.flush();
    return this.sizeBytes;
  }

  private writeObject(ref: PDFRef, object: PDFObject): void {
    this.offsetsByObjectNumber.set(ref.objectNumber, this.sizeBytes);
    if (object instanceof PDFStream) {
      object.updateDict();
      this.append(typedArrayFor(`${ref.objectNumber} 0 obj\n${object.dict.toString()}\nstream\n`));
      this.append(object.getContents());
      this.append(typedArrayFor('\nendstream\nendobj\n'));
    } else {
      this.append(typedArrayFor(`${ref.objectNumber} 0 obj\n${object.toString()}\nendobj\n`));
    }
    this.context.delete(ref);
  }

  private append(part: Uint8Array): void {
    this.pendingParts.push(part);
    this.pendingSizeBytes += part.length;
    this.sizeBytes += part.length;
    if (this.pendingSizeBytes >= CHUNK_SIZE_BYTES) this.flush();
  }

  private flush(): void {
    if (this.pendingSizeBytes === 0) return;
    const chunk = new Uint8Array(this.pendingSizeBytes);
    let offset = 0;
    for (const part of this.pendingParts) {
      chunk.set(part, offset);
      offset += part.length;
    }
    this.pendingParts = [];
    this.pendingSizeBytes = 0;
    this.writeChunk(chunk);
  }
}
