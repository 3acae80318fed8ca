import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestApp } from './createTestApp';
import { advanceTime, pressControl } from './renderApp';
import { getPlayOrder } from '../../src/domain/player/queue';

const TRACK_ROW_LABEL = /, \d+:\d\d$/;

export function getTrackRows() {
  return screen.queryAllByLabelText(TRACK_ROW_LABEL);
}

/** Returns the titles of the rendered rows. A recycling list renders them in no particular order. */
export function getRowTitles() {
  return getTrackRows().map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export function getQueuedTitles({ stores }: TestApp) {
  const { getTrack } = stores.library.getState();
  return getPlayOrder(stores.queue.getState().queue).map(({ trackId }) => getTrack(trackId)?.title);
}

export async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), query);
  await advanceTime(0);
}

export async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

export async function selectMenuOption(trackTitle: string, optionName: string) {
  await pressControl(`More options for ${trackTitle}`);
  await pressControl(optionName);
}

/** Performs a screen reader's move action on the row at `index`. */
export function moveRow(index: number, actionName: 'moveUp' | 'moveDown') {
  fireEvent(getTrackRows()[index], 'accessibilityAction', { nativeEvent: { actionName } });
}

export function rescanLibrary({ stores }: TestApp) {
  return act(() => stores.scan.getState().rescan());
}
