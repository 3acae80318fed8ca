import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { advanceTime, dragSlider, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { renderLyrics, renderPlayer } from '../../../test/helpers/renderPlayer';

jest.useFakeTimers();

const getSeekBar = () => screen.getByRole('slider', { name: 'Song position' });

test('the empty state leads to the library', async () => {
  await renderApp(await createTestApp(), 'Player');
  expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
  await pressControl('Open library');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('Next shows the title and the artist of the next track', async () => {
  await renderPlayer();
  await pressControl('Next');
  expect(screen.getByText('Copper Sky')).toBeOnTheScreen();
  expect(screen.getByText('Night Ferry')).toBeOnTheScreen();
});

test('Shuffle reports its state', async () => {
  await renderPlayer();
  await pressControl('Shuffle');
  expect(screen.getByRole('button', { name: 'Shuffle' })).toBeSelected();
});

test('Repeat cycles through off, all and one', async () => {
  await renderPlayer();
  for (const name of ['Repeat off', 'Repeat all', 'Repeat one']) await pressControl(name);
  expect(screen.getByRole('button', { name: 'Repeat off' })).not.toBeSelected();
});

describe('a rotation', () => {
  const portrait = Dimensions.get('window');
  const landscape = { ...portrait, width: portrait.height, height: portrait.width };

  afterEach(() => act(async () => Dimensions.set({ window: portrait })));

  test.each([
    ['Sleep timer', 'End of track'],
    [/^More options/, 'Play next'],
    ['Lyrics options', 'Replace lyrics'],
  ])('keeps the sheet of the %s button open', async (buttonName, optionLabel) => {
    await renderLyrics('[00:01.00]First line');
    await pressControl(buttonName);
    act(() => Dimensions.set({ window: landscape }));
    await advanceTime(1000);
    expect(screen.getByText(optionLabel)).toBeOnTheScreen();
  });
});

describe('the seek bar', () => {
  test('seeks once, at the end of a drag', async () => {
    const { services } = await renderPlayer();
    await dragSlider('Song position', 0.5);
    const seekCalls = services.audioEngine.calls.filter(({ method }) => method === 'seek');
    expect(seekCalls).toEqual([{ method: 'seek', args: [90_000] }]);
  });

  test('advances from the position of a drag', async () => {
    await renderPlayer();
    await dragSlider('Song position', 0.5);
    await advanceTime(1000);
    expect(getSeekBar()).toHaveAccessibilityValue({ text: '1:31 of 3:00' });
  });

  test('moves by 10 s for a screen reader step', async () => {
    const { services } = await renderPlayer();
    fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime(0);
    expect(services.audioEngine.positionMs).toBe(10_000);
  });

  test('shows the current position on a return from another tab', async () => {
    await renderPlayer();
    await pressControl('Settings', 'tab');
    await advanceTime(5000);
    await pressControl('Player', 'tab');
    expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:05 of 3:00' });
  });
});
