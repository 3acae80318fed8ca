import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './Slider';
import { dragSlider } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

function renderSlider(props = {}) {
  const onChange = jest.fn();
  const range = { min: 0, max: 100, step: 5 };
  render(
    <Slider
      label="Level"
      value={40}
      valueText="40%"
      range={range}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

test.each(['horizontal', 'vertical'])(
  'a %s drag moves the value from where it was, in steps',
  async (orientation) => {
    const onChange = renderSlider({ orientation });
    await dragSlider('Level', 0.21);
    expect(onChange).toHaveBeenLastCalledWith(60);
  },
);

test('a drag past the end stops at the maximum', async () => {
  const onChange = renderSlider();
  await dragSlider('Level', 3);
  expect(onChange).toHaveBeenLastCalledWith(100);
});

test('a touch without movement changes nothing', async () => {
  const onChange = renderSlider();
  await dragSlider('Level', 0);
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['increment', 45],
  ['decrement', 35],
])('the screen-reader action %s moves one step', (actionName, expected) => {
  const onChange = renderSlider();
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange).toHaveBeenCalledWith(expected);
});
