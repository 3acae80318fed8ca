import { act, screen, within } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../../../../test/helpers/renderApp';
import { renderLyrics, renderPlayer } from '../../../../test/helpers/renderPlayer';

jest.useFakeTimers();

const getRow = (name: string | RegExp) => screen.getByRole('button', { name });

test('the highlight moves at the time of a line, between two position events', async () => {
  await renderLyrics('[00:00.00]First\n[00:01.25]Second');
  await advanceTime(1249);
  expect(getRow('First')).toBeSelected();
  await advanceTime(1);
  expect(getRow('Second')).toBeSelected();
});

test('lines with one time share a row', async () => {
  await renderLyrics('[00:01.00]moon\n[00:01.00]luna');
  expect(within(getRow(/moon/)).getByText('luna')).toBeOnTheScreen();
});

test('a timed line without text is announced as instrumental', async () => {
  await renderLyrics('[00:01.00]First\n[00:03.00]');
  expect(getRow('Instrumental')).toBeOnTheScreen();
});

test('a 5,000-line file mounts only the rows near the viewport', async () => {
  await renderLyrics(Array.from({ length: 5000 }, (_, index) => `[${index}:00]Line`).join('\n'));
  expect(screen.getAllByText('Line').length).toBeLessThan(40);
});

test('a track change removes the lyrics of the previous track', async () => {
  await renderLyrics('[00:01.00]First');
  await pressControl('Next');
  expect(screen.getByText('No lyrics')).toBeOnTheScreen();
});

test('"Attach .lrc" shows the picked file', async () => {
  const { services } = await renderPlayer();
  services.fileStore.setPickedText('[00:01.00]Attached');
  await pressControl('Lyrics');
  await pressControl('Attach .lrc');
  expect(getRow('Attached')).toBeOnTheScreen();
});

test('"Replace lyrics" shows the picked file', async () => {
  const { services } = await renderLyrics('[00:01.00]First');
  services.fileStore.setPickedText('[00:01.00]Replacement');
  await pressControl('Lyrics options');
  await pressControl(/Replace lyrics/);
  expect(getRow('Replacement')).toBeOnTheScreen();
});

test('"Remove lyrics" returns to the empty state', async () => {
  await renderLyrics('[00:01.00]First');
  await pressControl('Lyrics options');
  await pressControl(/Remove lyrics/);
  expect(screen.getByText('No lyrics')).toBeOnTheScreen();
});

test('an unreadable attachment shows "Could not read lyrics" with the cause', async () => {
  const { stores, trackIds } = await renderPlayer();
  act(() => void stores.library.getState().setLrcPath(trackIds[0], 'lyrics/absent.lrc'));
  await pressControl('Lyrics');
  expect(screen.getByText('Could not read lyrics')).toBeOnTheScreen();
  expect(screen.getByText('The file could not be opened.')).toBeOnTheScreen();
});

test("Android's Back button closes the lyrics", async () => {
  const { services } = await renderLyrics('[00:01.00]First');
  act(() => services.appHost.pressBack());
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});
