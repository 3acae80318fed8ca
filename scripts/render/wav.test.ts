import fc from 'fast-check';

import { createWavHeader, readWavLayout } from './wav';
import { createChunk, createFormatChunk, createWavFile } from '../../test/helpers/wavFiles';
import { CommandError } from '../commandError';

const SAMPLES = Buffer.from('three frames');
const FORMAT_CHUNK = createFormatChunk();
const DATA_CHUNK = createChunk('data', SAMPLES);
const ODD_LIST_CHUNK = createChunk('LIST', Buffer.from('INFO data'));

function readLayout(file) {
  return readWavLayout({
    size: file.length,
    readBytes: (offset, length) => file.subarray(offset, offset + length),
  });
}

describe('readWavLayout', () => {
  it.each([
    [
      'an odd-sized chunk before the data',
      createWavFile([FORMAT_CHUNK, ODD_LIST_CHUNK, DATA_CHUNK]),
    ],
    ['a chunk after the data', createWavFile([FORMAT_CHUNK, DATA_CHUNK, ODD_LIST_CHUNK])],
    [
      'the extensible format',
      createWavFile([createFormatChunk({ isExtensible: true }), DATA_CHUNK]),
    ],
    [
      'sizes left at the maximum',
      createWavFile([FORMAT_CHUNK, createChunk('data', SAMPLES, 0xffffffff)], 0xffffffff),
    ],
    ['sizes left at 0', createWavFile([FORMAT_CHUNK, createChunk('data', SAMPLES, 0)], 0)],
  ])('locates the samples of a file with %s', (_, file) => {
    const { dataOffset, dataSize } = readLayout(file);
    expect(file.subarray(dataOffset, dataOffset + dataSize)).toEqual(SAMPLES);
  });

  it('keeps the whole frames of a truncated file', () => {
    expect(readLayout(createWavFile([FORMAT_CHUNK, DATA_CHUNK]).subarray(0, -1)).dataSize).toBe(8);
  });

  it('does not read the tags after an empty data chunk as samples', () => {
    const file = createWavFile([
      FORMAT_CHUNK,
      createChunk('data', Buffer.alloc(0)),
      ODD_LIST_CHUNK,
    ]);
    expect(readLayout(file).dataSize).toBe(0);
  });

  it.each([
    [{ bitDepth: 24 }, 'must be 16-bit PCM'],
    [{ formatTag: 3, isExtensible: true }, 'must be 16-bit PCM'],
    [{ channelCount: 0 }, '1 to 8 channels'],
    [{ sampleRateHz: 384000 }, '8000 to 192000 Hz'],
  ])('rejects the format %j', (format, message) => {
    expect(() => readLayout(createWavFile([createFormatChunk(format), DATA_CHUNK]))).toThrow(
      message,
    );
  });

  it('throws a CommandError for a file cut anywhere in its header', () => {
    const file = createWavFile([FORMAT_CHUNK, ODD_LIST_CHUNK, DATA_CHUNK]);
    fc.assert(
      fc.property(fc.nat(file.length - SAMPLES.length - 1), (length) => {
        expect(() => readLayout(file.subarray(0, length))).toThrow(CommandError);
      }),
    );
  });
});

describe('createWavHeader', () => {
  const file = createWavFile([FORMAT_CHUNK, DATA_CHUNK]);

  it('reproduces the header of a plain file', () => {
    expect(Buffer.concat([createWavHeader(readLayout(file)), SAMPLES])).toEqual(file);
  });

  it('rejects data over 4 GiB', () => {
    expect(() => createWavHeader({ ...readLayout(file), dataSize: 2 ** 32 })).toThrow('4 GiB');
  });
});
