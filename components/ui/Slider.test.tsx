import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Slider } from './Slider';

it.each([
  ['increment', 50, 55],
  ['decrement', 50, 45],
  ['increment', 98, 100],
])('commits %s from %s as %s for a screen reader', (actionName, value, expected) => {
  const onCommit = jest.fn();
  render(
    <Slider
      label="Opacity"
      value={value}
      min={0}
      max={100}
      formatValue={String}
      onCommit={onCommit}
    />,
    { wrapper: GestureHandlerRootView },
  );
  fireEvent(screen.getByLabelText('Opacity'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onCommit.mock.calls).toEqual([[expected]]);
});
