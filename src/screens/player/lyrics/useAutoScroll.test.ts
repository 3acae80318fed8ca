import { act, renderHook } from '@testing-library/react-native';

import { useAutoScroll } from './useAutoScroll';

jest.useFakeTimers();

const advanceTimers = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

function renderAutoScroll() {
  const scrollToItem = jest.fn();
  const { result, rerender } = renderHook(useAutoScroll, { initialProps: 'first' });
  Object.assign(result.current.listProps.ref, { current: { scrollToItem } });
  const emitListEvent = (name: string) => act(() => result.current.listProps[name]());
  emitListEvent('onLoad');
  const getTargets = () => scrollToItem.mock.calls.map(([{ item }]) => item);
  return { emitListEvent, getTargets, scrollToItem, setItem: rerender };
}

test('jumps to the initial item and animates to the next', () => {
  const { scrollToItem, setItem } = renderAutoScroll();
  setItem('second');
  expect(scrollToItem.mock.calls.flat()).toMatchObject([
    { item: 'first', animated: false },
    { item: 'second', animated: true },
  ]);
});

test('is not suspended by its own scroll events', () => {
  const { emitListEvent, getTargets, setItem } = renderAutoScroll();
  emitListEvent('onScroll');
  setItem('second');
  expect(getTargets()).toEqual(['first', 'second']);
});

test('does not scroll during a drag of any duration', () => {
  const { emitListEvent, getTargets, setItem } = renderAutoScroll();
  emitListEvent('onScrollBeginDrag');
  advanceTimers(60_000);
  setItem('second');
  expect(getTargets()).toEqual(['first']);
});

test.each(['onScrollEndDrag', 'onScroll'])("resumes 3 s after the user's %s", (eventName) => {
  const { emitListEvent, getTargets, setItem } = renderAutoScroll();
  advanceTimers(5000);
  emitListEvent(eventName);
  setItem('second');
  advanceTimers(2999);
  expect(getTargets()).toEqual(['first']);
  advanceTimers(1);
  expect(getTargets()).toEqual(['first', 'second']);
});
