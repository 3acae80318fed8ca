import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export interface LyricLine {
  timeMs: number;
  /** Empty for an instrumental gap. */
  text: string;
}

export type LrcErrorCause = 'noTimedLines' | 'unsupportedEncoding' | 'tooLarge';

export class LrcError extends Error {
  override readonly name = 'LrcError';

  constructor(
    override readonly cause: LrcErrorCause,
    message: string,
  ) {
    super(message);
  }
}

export const MAX_LRC_SIZE_BYTES = 1024 * 1024;

// Invalid UTF-8 decodes to U+FFFD. UTF-16 without a byte order mark has NUL between its characters.
const MISDECODED_TEXT = /\uFFFD|\0[^\0]/;
// Some editors end a file with NUL padding or with the DOS end-of-file character.
const LINE_TERMINATORS = /[\r\n\x85\u2028\u2029\0\x1A]+/;
const OFFSET_TAG = /\[\s*offset\s*:\s*(?:([+\-−])\s*)?(\d{1,9}(?:\.\d+)?)\s*(?:ms\s*)?\]/gi;

// The hours group is lazy, so that 01:12:50 is read as minutes, seconds and a fraction.
const TIME = String.raw`\s*(?:(\d{1,3}):)??(\d{1,5})[:.：](\d{1,2})(?:[:.,：](\d+))?\s*`;
const TIME_TAG = new RegExp(String.raw`\[${TIME}\]`);
const WORD_TAG = new RegExp(String.raw`\[${TIME}\]|<${TIME}>`, 'g');
// The sticky flag ends the matches at the first text. Pasted lyrics carry invisible marks.
const LEADING_TAG = /[\s\u200B-\u200F\u202A-\u202E]*\[[^[\]]*\]/gy;

export function checkLrcSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_LRC_SIZE_BYTES) return;
  throw new LrcError(
    'tooLarge',
    `The LRC file has ${sizeBytes} bytes; the limit is ${MAX_LRC_SIZE_BYTES}.`,
  );
}

/** Returns the value of the last offset tag in `source`, or 0. */
function parseOffsetMs(source: string): number {
  const [, sign = '+', magnitudeMs = 0] = [...source.matchAll(OFFSET_TAG)].at(-1) ?? [];
  return Math.round(Number(magnitudeMs)) * (sign === '+' ? 1 : -1);
}

/** Returns null when `tag` is not a time tag. */
function parseTimeMs(tag: string): number | null {
  const match = TIME_TAG.exec(tag);
  if (!match) return null;
  const [, hours = 0, minutes, seconds, fraction = 0] = match;
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  return totalMinutes * 60_000 + Math.round(Number(`${seconds}.${fraction}`) * 1000);
}

/** Returns one line for each distinct leading time tag of `sourceLine`. */
function parseLine(sourceLine: string, offsetMs: number): LyricLine[] {
  const timesMs = new Set<number>();
  let textIndex = 0;
  for (const [tag] of sourceLine.matchAll(LEADING_TAG)) {
    const timeMs = parseTimeMs(tag);
    // Any other tag is metadata before the first time tag, and text such as [Chorus] after it.
    if (timeMs !== null) timesMs.add(timeMs);
    else if (timesMs.size > 0) break;
    textIndex += tag.length;
  }
  const text = sourceLine.slice(textIndex).replace(WORD_TAG, '').replace(/ {2,}/g, ' ').trim();
  return [...timesMs].map((timeMs) => ({ timeMs: Math.max(timeMs - offsetMs, 0), text }));
}

/** Returns the lines by time, in file order for equal times. Throws `LrcError`. */
export function parseLrcFile(bytes: Uint8Array): LyricLine[] {
  checkLrcSize(bytes.length);
  const source = legacyHookDecode(bytes);
  if (MISDECODED_TEXT.test(source)) {
    throw new LrcError(
      'unsupportedEncoding',
      'The LRC file is neither UTF-8 nor UTF-16 with a byte order mark.',
    );
  }
  const offsetMs = parseOffsetMs(source);
  const lines = source
    .replace(OFFSET_TAG, '')
    .split(LINE_TERMINATORS)
    .flatMap((sourceLine) => parseLine(sourceLine, offsetMs));
  if (lines.length === 0) {
    throw new LrcError('noTimedLines', 'No line of the LRC file starts with a [mm:ss.xx] tag.');
  }
  return lines.sort((first, second) => first.timeMs - second.timeMs);
}
