import { buildBarsPath } from './ringBars';

/** Returns each bar as [innerX, innerY, outerX, outerY]. */
function buildBars(bands) {
  return buildBarsPath(bands)
    .split('M')
    .slice(1)
    .map((bar) => bar.split(/[ L]/).map(Number));
}

/** Returns the outer radius of the first band's bar. */
function getOuterRadius(...bands) {
  const [[, , x, y]] = buildBars(bands);
  return Math.hypot(x, y);
}

test('each band has two bars, mirrored left and right', () => {
  const [[innerX, innerY, outerX, outerY], leftBar] = buildBars([0.7, 0.2, 0.4]);
  expect(leftBar).toEqual([-innerX, innerY, -outerX, outerY]);
});

test('the lowest band is at the bottom and the highest at the top', () => {
  expect(buildBars([0.5, 0.5]).map(([, y]) => Math.sign(y))).toEqual([1, 1, -1, -1]);
});

test('a louder band has a longer bar', () => {
  expect(getOuterRadius(0.7)).toBeGreaterThan(getOuterRadius(0.5));
});

test('a peak lengthens the bar of the adjacent band', () => {
  expect(getOuterRadius(0, 0.8)).toBeGreaterThan(getOuterRadius(0, 0));
});

test('a full-scale bar stays inside the deck', () => {
  expect(getOuterRadius(1)).toBeLessThan(100);
});
