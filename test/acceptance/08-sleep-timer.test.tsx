import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../helpers/renderApp';
import { renderPlayer } from '../helpers/renderPlayer';

jest.useFakeTimers();

test('a custom 1-minute timer fades the audio, pauses at 60 s and returns to idle', async () => {
  const { services, stores } = await renderPlayer();
  await pressControl('Sleep timer');
  await pressControl('Custom time');
  fireEvent.changeText(screen.getByLabelText('Minutes (1–180)'), '1');
  await pressControl('Start');

  await advanceTime(49_000);
  expect(services.audioEngine).toMatchObject({ status: 'playing', fadeLevel: 1 });

  await advanceTime(10_000);
  expect(services.audioEngine.status).toBe('playing');
  expect(services.audioEngine.fadeLevel).toBeLessThan(0.05);

  await advanceTime(1000);
  expect(services.audioEngine.status).toBe('paused');
  expect(stores.sleepTimer.getState().timer.state).toBe('idle');
  expect(screen.getByRole('button', { name: 'Sleep timer' })).toBeOnTheScreen();
});
