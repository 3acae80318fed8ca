import { inspectWorklets } from './inspectWorklets';

const inspectSource = (source: string) => inspectWorklets(source, __filename);

test('lists only the functions with the directive as worklets', () => {
  const { workletNames } = inspectSource(`
    export function getScale() { 'worklet'; return 1; }
    export function getOffset() { return 0; }`);
  expect(workletNames).toEqual(['getScale']);
});

test('reports a function that an animated style calls', () => {
  const { calledNames } = inspectSource(`
    import { getOpacity } from './opacity';
    useAnimatedStyle(() => ({ opacity: getOpacity() }));`);
  expect(calledNames).toEqual(['getOpacity']);
});

test('ignores a function that is passed to scheduleOnRN', () => {
  const { calledNames } = inspectSource(`
    import { scheduleOnRN, endDrag } from './drag';
    Gesture.Pan().onEnd(() => scheduleOnRN(endDrag));`);
  expect(calledNames).toEqual(['scheduleOnRN']);
});

test('ignores the calls of a gesture that runs on the JS thread', () => {
  const { calledNames } = inspectSource(`
    import { endDrag } from './drag';
    Gesture.Pan().runOnJS(true).onEnd(() => endDrag());`);
  expect(calledNames).toEqual([]);
});

test('reports a useFrameLoop callback without the directive', () => {
  const { calledNames } = inspectSource('useFrameLoop({ isActive: true }, () => {});');
  expect(calledNames).toEqual(['the callback of useFrameLoop']);
});

test('reports a worklet that is captured before its declaration', () => {
  const { uninitializedNames } = inspectSource(`
    export function getArea() { 'worklet'; return getWidth() ** 2; }
    function getWidth() { 'worklet'; return 1; }`);
  expect(uninitializedNames).toEqual(['getWidth']);
});

test('reports a default parameter that refers to an outer constant', () => {
  const { uninitializedNames } = inspectSource(`
    const DEFAULT_WIDTH = 1;
    export function getArea(width = DEFAULT_WIDTH) { 'worklet'; return width ** 2; }`);
  expect(uninitializedNames).toEqual(['DEFAULT_WIDTH']);
});
