import { parseAsset } from './mediaAsset';
import { createAsset } from '../../../test/helpers/createAsset';

const parseFields = (fields) => parseAsset(createAsset(fields));

test.each(['mp3', 'WAV', 'Flac', 'm4A', 'AAC', 'ogg'])('accepts the extension %s', (extension) => {
  expect(parseFields({ path: `/Music/a.${extension}` }).format).toBe(extension.toLowerCase());
});

test.each(['/Music/a.wma', '/Music/a.mp3.part', '/Music/mp3', '/a.mp3/b'])('rejects %s', (path) => {
  expect(parseFields({ path })).toBeNull();
});

test.each([null, '', ' \u0000'])('uses the file name when the title is %j', (title) => {
  expect(parseFields({ title, path: '/Music/Mr. Blue.flac' }).title).toBe('Mr. Blue');
});

test('treats a blank artist or album as missing', () => {
  expect(parseFields({ artist: ' ', album: '' })).toMatchObject({ artist: null, album: null });
});

test.each([
  ['Album/CD2', 2],
  ['Album (Disc 3)', 3],
  ['Album/disk_04 - Live', 4],
  ['ABCD2', 1],
  ['Disco 2000', 1],
  ['CD2/Album', 1],
])('derives the disc number of directory %j as %i', (directory, discNumber) => {
  expect(parseFields({ path: `/Music/${directory}/a.mp3` }).discNumber).toBe(discNumber);
});

test('prefers the disc tag to the directory', () => {
  expect(parseFields({ path: '/Music/CD2/a.mp3', discNumber: 5 }).discNumber).toBe(5);
});
