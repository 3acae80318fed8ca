import { act, screen } from '@testing-library/react-native';

import { createTestApp } from '../../test/helpers/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../test/helpers/renderApp';

jest.useFakeTimers();

const EXIT_DURATION_MS = 1000;

let onUndo;

beforeEach(async () => {
  const app = await createTestApp();
  await renderApp(app);
  onUndo = jest.fn();
  const action = { label: 'Undo', onPress: onUndo };
  act(() =>
    app.stores.toasts.getState().showToast({ type: 'success', message: 'Removed', action }),
  );
  await advanceTime(0);
});

test('a tap on the message dismisses the toast without its action', async () => {
  await pressControl(/Removed/);
  await advanceTime(EXIT_DURATION_MS);
  expect(screen.queryByText('Removed')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});

test('a tap on the action runs it and dismisses the toast', async () => {
  await pressControl('Undo');
  await advanceTime(EXIT_DURATION_MS);
  expect(screen.queryByText('Removed')).toBeNull();
  expect(onUndo).toHaveBeenCalledTimes(1);
});
