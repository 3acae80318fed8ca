import fc from 'fast-check';

import { getFlashColorIndex, getSelectedRateHz, isStrobeFlashing, reduceStrobe } from './strobe';

/** A number stands for a rate change. */
function createEvent(input) {
  return typeof input === 'number' ? { type: 'setRate', rateHz: input } : { type: input };
}

function applyEvents(...inputs) {
  return inputs.map(createEvent).reduce(reduceStrobe, { status: 'off', rateHz: 2 });
}

const START = ['toggle', 'confirmStart'];

describe('for any event sequence', () => {
  const inputGroups = fc.oneof(
    fc.constantFrom('enable', 'enable', 'disable', 'stop', 'cancel'),
    fc.constantFrom('toggle', 'confirmStart', 'confirmFastRate'),
    fc.constantFrom(START, 'confirmFastRate'),
    fc.integer({ min: -2, max: 12 }),
  );

  /** Checks `isValid` after every event. It receives the state and all inputs up to that event. */
  function assertAfterEachEvent(isValid) {
    const sequences = fc.array(inputGroups, { maxLength: 60, size: 'max' });
    const property = fc.property(fc.integer({ min: 1, max: 10 }), sequences, (rateHz, groups) => {
      let state = { status: 'disabled', rateHz };
      return groups.flat().every((input, index, inputs) => {
        const previous = state;
        state = reduceStrobe(state, createEvent(input));
        return isValid({ state, previous, inputs: inputs.slice(0, index + 1) });
      });
    });
    fc.assert(property, { numRuns: 2000 });
  }

  const isFlashingFast = (state) => isStrobeFlashing(state) && state.rateHz > 3;

  test('flashing requires enable, toggle and confirmStart in order, with no stop after them', () => {
    assertAfterEachEvent(({ state, inputs }) => {
      const toggleIndex = inputs.lastIndexOf('toggle');
      const sinceDisable = inputs.slice(inputs.lastIndexOf('disable') + 1, toggleIndex);
      const isConfirmed =
        sinceDisable.includes('enable') &&
        inputs.lastIndexOf('stop') < toggleIndex &&
        inputs.lastIndexOf('confirmStart') > toggleIndex;
      return !isStrobeFlashing(state) || isConfirmed;
    });
  });

  test('flashing above 3 Hz begins only with confirmFastRate, at the rate that was shown', () => {
    assertAfterEachEvent(({ state, previous, inputs }) => {
      if (!isFlashingFast(state) || isFlashingFast(previous)) return true;
      return inputs.at(-1) === 'confirmFastRate' && state.rateHz === getSelectedRateHz(previous);
    });
  });

  test('the rate stays within 1 to 10 Hz', () => {
    assertAfterEachEvent(({ state }) => state.rateHz >= 1 && state.rateHz <= 10);
  });
});

test.each([
  ['a start at 3 Hz needs one confirmation', [3, ...START], 'running', 3],
  ['a start at 4 Hz needs a second confirmation', [4, ...START], 'confirmingFastStart', 4],
  [
    'a repeated confirmStart is not the second confirmation',
    [4, ...START, 'confirmStart'],
    'confirmingFastStart',
    4,
  ],
  ['both confirmations start a fast strobe', [4, ...START, 'confirmFastRate'], 'running', 4],
  ['a cancelled warning cannot be confirmed', ['toggle', 'cancel', 'confirmStart'], 'off', 2],
  ['cancelling a fast start leaves the strobe off', [4, ...START, 'cancel'], 'off', 4],
  ['stopping needs no confirmation', [...START, 'toggle'], 'off', 2],
  ['a restart shows the warning again', [...START, 'toggle', 'toggle'], 'confirmingStart', 2],
  ['a rise past 3 Hz keeps the old rate until confirmed', [...START, 8], 'confirmingFastRate', 2],
  ['a confirmed rise applies', [...START, 8, 'confirmFastRate'], 'running', 8],
  ['a cancelled rise keeps the strobe running', [...START, 8, 'cancel'], 'running', 2],
  ['returning to 3 Hz withdraws the request', [...START, 8, 3], 'running', 3],
])('%s', (_, inputs, status, rateHz) => {
  expect(applyEvents(...inputs)).toMatchObject({ status, rateHz });
});

test('each cycle lights the next palette color and then goes dark', () => {
  const indexes = [0, 0.5, 1, 1.5, 2].map((cycles) => getFlashColorIndex(cycles, 2));
  expect(indexes).toEqual([0, null, 1, null, 0]);
});
