import { getSidecarLrcUri } from '../../src/domain/lyricsPaths';
import type { FakeServices } from '../fakes/createFakeServices';

const LAST_LIGHT_LRC = `[ti:Last Light]
[ar:Harbor Lines]
[00:12.00]The gulls go home
[00:18.00]The nets are dry
[00:24.00]A copper sun slips low
[00:30.00]You draw a map in sand
[00:36.00]Of places we could go
[00:43.00]
[01:00.50]We left the harbor sleeping
[01:06.50]With salt on every sail
[01:12.50][02:32.00]Hold on to the last light over the water
[01:21.00][02:40.50]The tide will bring us home
[01:27.00][02:46.50]And every star is counting
[01:33.00][02:52.50]The miles we have to go
[01:41.00]
[01:56.00]The lighthouse blinks
[02:02.00]The rigging hums
[02:08.00]The shore is just a line
[02:14.00]If the compass lies tonight
[02:20.00]I'll steer by your hand in mine
[03:01.00]Hold on
[03:09.00]Hold on to the last light
[03:19.00]
`;

/** Writes a same-name .lrc file beside the sample track "Last Light". */
export function addSampleLyrics({ fileStore, mediaLibrary }: FakeServices): void {
  const asset = mediaLibrary.assets.find(({ title }) => title === 'Last Light');
  if (!asset) throw new Error('addSampleLyrics() requires the sample track "Last Light".');
  fileStore.writeBytes(getSidecarLrcUri(asset.path), new TextEncoder().encode(LAST_LIGHT_LRC));
}
