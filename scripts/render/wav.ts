import { CommandError } from '../commandError';
import type { PcmFormat } from '../jvm/chainProgram';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const BASIC_FORMAT_SIZE = 16;
const EXTENSIBLE_FORMAT_SIZE = 40;
const PCM_TAG = 1;
const EXTENSIBLE_TAG = 0xfffe;
const MAX_CHUNK_SIZE = 0xffffffff;

/** Random access to a file. `readBytes` returns fewer bytes at the end of the file. */
interface ByteSource {
  size: number;
  readBytes(offset: number, length: number): Buffer;
}

export interface WavLayout {
  format: PcmFormat;
  /** The content of the "fmt " chunk, which includes the speaker layout. */
  formatBytes: Buffer;
  dataOffset: number;
  /** A whole number of frames, in bytes. */
  dataSize: number;
}

function findChunk(source: ByteSource, id: string): { offset: number; size: number } {
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= source.size) {
    const header = source.readBytes(offset, CHUNK_HEADER_SIZE);
    const chunkId = header.toString('latin1', 0, 4);
    if (!/^[ -~]+$/.test(chunkId)) break;
    const size = header.readUInt32LE(4);
    offset += CHUNK_HEADER_SIZE;
    if (chunkId === id) return { offset, size };
    // A chunk of odd size is followed by a padding byte.
    offset += size + (size % 2);
  }
  throw new CommandError(`The input WAV file has no "${id}" chunk.`);
}

function parseFormat(bytes: Buffer): PcmFormat {
  if (bytes.length < BASIC_FORMAT_SIZE) {
    throw new CommandError('The input WAV file has a truncated "fmt " chunk.');
  }
  const isExtensible =
    bytes.readUInt16LE(0) === EXTENSIBLE_TAG && bytes.length === EXTENSIBLE_FORMAT_SIZE;
  const formatTag = bytes.readUInt16LE(isExtensible ? 24 : 0);
  const channelCount = bytes.readUInt16LE(2);
  const sampleRateHz = bytes.readUInt32LE(4);
  const bitDepth = bytes.readUInt16LE(14);
  if (formatTag !== PCM_TAG || bitDepth !== 16) {
    throw new CommandError(
      `The input must be 16-bit PCM, but is ${bitDepth}-bit with format tag ${formatTag}.`,
    );
  }
  if (channelCount < 1 || channelCount > 8) {
    throw new CommandError(`The input must have 1 to 8 channels, but has ${channelCount}.`);
  }
  if (sampleRateHz < 8000 || sampleRateHz > 192000) {
    throw new CommandError(`The sample rate must be 8000 to 192000 Hz, but is ${sampleRateHz} Hz.`);
  }
  return { sampleRateHz, channelCount };
}

/** Locates the samples of a 16-bit PCM WAV file. Throws a CommandError for any other file. */
export function readWavLayout(source: ByteSource): WavLayout {
  const header = source.readBytes(0, RIFF_HEADER_SIZE);
  if (header.toString('latin1', 0, 4) !== 'RIFF' || header.toString('latin1', 8) !== 'WAVE') {
    throw new CommandError('The input is not a RIFF WAV file.');
  }
  const formatChunk = findChunk(source, 'fmt ');
  const formatSize = Math.min(formatChunk.size, EXTENSIBLE_FORMAT_SIZE);
  const formatBytes = source.readBytes(formatChunk.offset, formatSize);
  const format = parseFormat(formatBytes);

  const data = findChunk(source, 'data');
  // A program that writes to a pipe cannot seek back, so it leaves 0 or the maximum as the sizes.
  const isFinalized = header.readUInt32LE(4) === source.size - CHUNK_HEADER_SIZE;
  const isSizeUnknown = !isFinalized && (data.size === 0 || data.size === MAX_CHUNK_SIZE);
  const size = Math.min(isSizeUnknown ? Infinity : data.size, source.size - data.offset);
  const dataSize = size - (size % (format.channelCount * Int16Array.BYTES_PER_ELEMENT));
  return { format, formatBytes, dataOffset: data.offset, dataSize };
}

function createChunkHeader(id: string, size: number): Buffer {
  if (size > MAX_CHUNK_SIZE)
    throw new CommandError('The output would exceed the WAV limit of 4 GiB.');
  const header = Buffer.alloc(CHUNK_HEADER_SIZE);
  header.write(id, 'latin1');
  header.writeUInt32LE(size, 4);
  return header;
}

/** Returns the bytes that precede the samples in a WAV file with this format and length. */
export function createWavHeader({ formatBytes, dataSize }: WavLayout): Buffer {
  const body = Buffer.concat([
    Buffer.from('WAVE'),
    createChunkHeader('fmt ', formatBytes.length),
    formatBytes,
    Buffer.alloc(formatBytes.length % 2),
    createChunkHeader('data', dataSize),
  ]);
  return Buffer.concat([createChunkHeader('RIFF', body.length + dataSize), body]);
}
