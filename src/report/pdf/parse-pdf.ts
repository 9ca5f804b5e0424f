import {
  ParseSpeeds,
  PDFCatalog,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  PDFParser,
  PDFRawStream,
  typedArrayFor,
  type PDFContext,
} from '@cantoo/pdf-lib';

const END_STREAM_KEYWORD = typedArrayFor('endstream');
const LOWERCASE_E = 0x65;

/**
 * Apple's PDF writer gives every stream an indirect /Length. For such a stream, `PDFParser` tests five keywords
 * at each byte, which is very slow without a JIT, and takes a final 0x0D data byte for part of the line ending.
 * This parser finds the keyword natively and keeps the line ending, which `trimStreams` then removes.
 */
class BatchPdfParser extends PDFParser {
  private readonly pdfBytes: Uint8Array;

  constructor(pdfBytes: Uint8Array) {
    const throwOnInvalidObject = true;
    super(pdfBytes, ParseSpeeds.Fastest, throwOnInvalidObject);
    this.pdfBytes = pdfBytes;
  }

  protected override findEndOfStreamFallback(): number {
    const keywordOffset = findEndStreamKeyword(this.pdfBytes, this.bytes.offset());
    this.bytes.moveTo(keywordOffset + END_STREAM_KEYWORD.length);
    return keywordOffset;
  }
}

type ParsedPdf = { context: PDFContext; pages: PDFPageLeaf[] };

export async function parsePdf(pdfBytes: Uint8Array): Promise<ParsedPdf> {
  const context = await new BatchPdfParser(pdfBytes).parseDocument();
  trimStreams(context);

  const catalog = context.lookup(context.trailerInfo.Root);
  if (!(catalog instanceof PDFCatalog)) throw new Error(`PDF of ${pdfBytes.length} bytes has no catalog`);
  const pages: PDFPageLeaf[] = [];
  catalog.Pages().traverse((node) => {
    if (node instanceof PDFPageLeaf) pages.push(node);
  });
  return { context, pages };
}

function findEndStreamKeyword(pdfBytes: Uint8Array, startOffset: number): number {
  let offset = pdfBytes.indexOf(LOWERCASE_E, startOffset);
  while (offset !== -1) {
    if (isEndStreamKeywordAt(pdfBytes, offset)) return offset;
    offset = pdfBytes.indexOf(LOWERCASE_E, offset + 1);
  }
  throw new Error(`Stream at startOffset ${startOffset} has no endstream keyword`);
}

function isEndStreamKeywordAt(pdfBytes: Uint8Array, offset: number): boolean {
  return END_STREAM_KEYWORD.every((byte, index) => pdfBytes[offset + index] === byte);
}

/** Cuts each stream to its /Length, which can be resolved only after the whole file is parsed. */
function trimStreams(context: PDFContext): void {
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream)) continue;
    const length = object.dict.lookup(PDFName.Length, PDFNumber);
    object.updateContents(object.contents.subarray(0, length.asNumber()));
    object.dict.set(PDFName.Length, length);
  }
}
