import { CONTENT_WIDTH_PT, CSS_LENGTH_SCALE, type TextStyle } from './page-metrics';

// Upper bounds for the system sans-serif fonts, in em.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ !',.:;Ifijlt|·’]/, 0.31],
  [/[()r-]/, 0.4],
  [/[%@MWmw]/, 0.98],
  [/[A-Z&]/, 0.76],
  [/[!-~¥]/, 0.58],
  [/[\p{M}\u200d]/u, 0],
  [/[\u{1f000}-\u{1faff}\u2600-\u27bf]/u, 1.4],
  [/\t/, 2.6],
];
const FULL_WIDTH_EM = 1;
/** Japanese line breaking moves a character to the next line rather than start that line with punctuation. */
const LINE_END_RESERVE_EM = 1;

// A line break, a word of limited length, or one character with its modifiers and closing punctuation.
const UNBREAKABLE_RUN =
  /\n|[!-~]{1,20} ?|[\u{1f1e6}-\u{1f1ff}]{2}|[^\n](?:[\p{M}\u{1f3fb}-\u{1f3ff}、。）」]|\u200d[^\n]){0,10}/gu;

const widthsByCharacter = new Map<string, number>();

/** Splits `text` into the lines that a wide font would need. Joined, the lines equal `text`. */
export function splitIntoLines(text: string, style: TextStyle, widthPt = CONTENT_WIDTH_PT): string[] {
  const maxLineWidthEm = widthPt / (style.fontSizePt * CSS_LENGTH_SCALE) - LINE_END_RESERVE_EM;
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;
  for (const run of text.match(UNBREAKABLE_RUN) ?? []) {
    const runWidthEm = run === '\n' ? 0 : estimateWidthEm(run);
    if (line.endsWith('\n') || (line !== '' && run !== '\n' && lineWidthEm + runWidthEm > maxLineWidthEm)) {
      lines.push(line);
      line = '';
      lineWidthEm = 0;
    }
    line += run;
    lineWidthEm += runWidthEm;
  }
  return line === '' ? lines : [...lines, line];
}

/** Returns an upper bound of the printed height, or 0 for empty text. */
export function estimateTextHeight(text: string, style: TextStyle, widthPt = CONTENT_WIDTH_PT): number {
  const lineCount = splitIntoLines(text, style, widthPt).length;
  return lineCount === 0 ? 0 : (lineCount * style.lineHeightPt + style.spacingPt) * CSS_LENGTH_SCALE;
}

export function estimateTextWidth(text: string, style: TextStyle): number {
  return estimateWidthEm(text) * style.fontSizePt * CSS_LENGTH_SCALE;
}

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

function getCharacterWidthEm(character: string): number {
  let widthEm = widthsByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH_EM;
    widthsByCharacter.set(character, widthEm);
  }
  return widthEm;
}
