import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../../../../test/helpers/renderApp';
import { renderPlayer } from '../../../../test/helpers/renderPlayer';

jest.useFakeTimers();

async function selectTimerOption(name: string) {
  const app = await renderPlayer();
  await pressControl('Sleep timer');
  await pressControl(name);
  return app;
}

test('the round action counts down while playback is paused', async () => {
  await selectTimerOption('15 minutes');
  await pressControl('Pause');
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Sleep timer: 14:58' })).toBeOnTheScreen();
});

test('the sheet counts down to the end of the track', async () => {
  await selectTimerOption('End of track');
  await pressControl(/^Sleep timer/);
  await advanceTime(2000);
  expect(screen.getByRole('timer')).toHaveTextContent('2:58');
});

test('Cancel timer returns the timer to idle', async () => {
  const { stores } = await selectTimerOption('30 minutes');
  await pressControl(/^Sleep timer/);
  await pressControl('Cancel timer');
  expect(stores.sleepTimer.getState().timer.state).toBe('idle');
});

test('an out-of-range custom time shows an inline error and starts no timer', async () => {
  const { stores } = await selectTimerOption('Custom time');
  fireEvent.changeText(screen.getByLabelText('Minutes (1–180)'), '181');
  await pressControl('Start');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 180');
  expect(stores.sleepTimer.getState().timer.state).toBe('idle');
});
