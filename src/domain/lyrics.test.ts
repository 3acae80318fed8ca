import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { LrcError, MAX_LRC_SIZE_BYTES, parseLrcFile } from './lyrics';
// The expected results are model-labelled.
import expectedResults from '../../test/fixtures/lyrics/expected.json';

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/lyrics');

/** Returns the outcome in the form of expected.json. */
function parseSource(source: string | Uint8Array) {
  try {
    const lines = parseLrcFile(Uint8Array.from(Buffer.from(source)));
    return { lines: lines.map(({ timeMs, text }) => [timeMs, text]) };
  } catch (error) {
    if (error instanceof LrcError) return { error: error.cause };
    throw error;
  }
}

test.each(Object.entries(expectedResults))('parses the fixture %s', (fileName, expected) => {
  expect(parseSource(readFileSync(join(FIXTURE_DIRECTORY, fileName)))).toEqual(expected);
});

test.each([
  ['whitespace around the tag', ' \t[01:12.50] \ttwo words\u00A0'],
  ['spaces inside the tag', '[ 01:12.50 ]two words'],
  ['a direction mark before the tag', '\u200F[01:12.50]two words'],
  ['a byte order mark inside the file', '[ti:A]\n\uFEFF[01:12.50]two words'],
  ['unpadded minutes', '[1:12.5]two words'],
  ['a six-digit fraction', '[01:12.500000]two words'],
  ['dots as separators', '[01.12.50]two words'],
  ['a full-width colon', '[01：12.50]two words'],
  ['hours with a comma fraction', '[00:01:12,500]two words'],
  ['hours with a colon fraction', '[00:01:12:50]two words'],
  ['metadata on the same line', '[ti:A][ar:B][01:12.50]two words'],
  ['a first word tag equal to the line tag', '[01:12.50][01:12.50]two [01:13.00]words'],
  ['spaces around word tags', '[01:12.50] <01:12.50> two <01:13.00> words <01:14.00>'],
  ['a Unicode line separator', '[ti:A]\u2028[01:12.50]two words\u2028'],
  ['trailing NUL padding', '[01:12.50]two words\0\0'],
  ['a DOS end-of-file character', '[01:12.50]two words\x1A'],
  ['an offset after the lines', '[01:13.00]two words\n[offset:500]'],
  ['an offset on a timed line', '[01:13.00]two words [offset:500]'],
  ['an uppercase offset with spaces and a unit', '[ OFFSET : - 500 ms ]\n[01:12.00]two words'],
  ['a second offset, which replaces the first', '[offset:9]\n[offset:500]\n[01:13.00]two words'],
  ['an offset without a number', '[offset:]\n[01:12.50]two words'],
])('accepts %s', (_variation, source) => {
  expect(parseSource(source)).toEqual({ lines: [[72_500, 'two words']] });
});

test('repeats a line whose leading tags are separated by spaces', () => {
  expect(parseSource('[00:01.00] [00:09.00] chorus').lines).toEqual([
    [1000, 'chorus'],
    [9000, 'chorus'],
  ]);
});

test('does not repeat a line for a time tag after bracketed text', () => {
  expect(parseSource('[00:01.00][Chorus][00:09.00] one').lines).toEqual([[1000, '[Chorus] one']]);
});

test.each([
  ['an empty file', '', 'noTimedLines'],
  ['metadata alone', '[ti:A]\n[length:03:20]', 'noTimedLines'],
  ['a time tag that follows text', 'one [00:01.00] two', 'noTimedLines'],
  ['UTF-16LE without a BOM', Buffer.from('[00:01]a', 'utf16le'), 'unsupportedEncoding'],
  ['UTF-16BE without a BOM', Buffer.from('[00:01]a', 'utf16le').swap16(), 'unsupportedEncoding'],
  ['one byte over the size limit', '[00:01]a'.padEnd(MAX_LRC_SIZE_BYTES + 1), 'tooLarge'],
])('rejects %s', (_variation, source, error) => {
  expect(parseSource(source)).toEqual({ error });
});

// A quadratic regular expression would need minutes for these inputs.
test.each([
  ['', ' '],
  ['', '['],
  ['', '[0:1]'],
  ['', '<0:'],
  ['[', ' '],
  ['[0:0.', '0'],
  ['[offset:', ' '],
  ['[offset:1', ' '],
])('parses %j followed by %j up to the size limit', (prefix, padding) => {
  const source = `[00:00]one\n${prefix}`.padEnd(MAX_LRC_SIZE_BYTES, padding);
  expect(parseSource(source).lines?.[0]).toEqual([0, 'one']);
});

describe('properties', () => {
  const textArbitrary = fc.stringMatching(/^([a-zé月(),']{1,8}( [a-zé月(),']{1,8}){0,4})?$/);
  const linesArbitrary = fc.array(fc.tuple(fc.nat(10_000_000), textArbitrary), { minLength: 1 });

  function formatLine([timeMs, text]: [number, string]) {
    return `[${Math.floor(timeMs / 60_000)}:${((timeMs % 60_000) / 1000).toFixed(3)}]${text}`;
  }

  test('formatted lines parse back in stable time order with any line ending', () => {
    fc.assert(
      fc.property(linesArbitrary, fc.constantFrom('\n', '\r\n', '\r'), (lines, lineEnding) => {
        const expected = [...lines].sort(([firstMs], [secondMs]) => firstMs - secondMs);
        expect(parseSource(lines.map(formatLine).join(lineEnding)).lines).toEqual(expected);
      }),
    );
  });

  test('an offset is subtracted from the time, which floors at 0', () => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.integer({ min: -9999, max: 9999 }), (timeMs, offsetMs) => {
        const source = `[offset:${offsetMs}]\n${formatLine([timeMs, 'one'])}`;
        expect(parseSource(source).lines).toEqual([[Math.max(timeMs - offsetMs, 0), 'one']]);
      }),
    );
  });

  test('any sequence of tag fragments yields non-negative integer times', () => {
    const unit = fc.constantFrom(...'[]<>:.,- \n09a', '[offset:', '[01:12', '[1:2]');
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (fragments) => {
        const { lines } = parseSource(`[00:01]one\n${fragments}`);
        expect(lines?.filter(([timeMs]) => !/^\d+$/.test(String(timeMs)))).toEqual([]);
      }),
    );
  });
});
