import { render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createDevicePointers } from './createDevicePointers';
import { SplitGestureArea } from './SplitGestureArea';

/** Returns the props of each detector, outermost first. A gesture's test id is its pointer kind. */
function renderDetectors(PointerArea) {
  render(
    <PointerArea createGesture={(pointerKind) => Gesture.Pan().withTestId(pointerKind)}>
      <View />
    </PointerArea>,
  );
  return screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props);
}

it('gives the stylus a gesture of its own on iOS only', () => {
  const detectors = renderDetectors(createDevicePointers().PointerArea);
  const expected = Platform.OS === 'ios' ? ['stylus', 'finger'] : ['any'];
  expect(detectors.map(({ gesture }) => gesture.config.testId)).toEqual(expected);
});

it('attaches each of the two gestures to the filter of its pointer kind', () => {
  const actual = renderDetectors(SplitGestureArea).map(({ gesture, children }) => [
    gesture.config.testId,
    children.props.isStylus,
  ]);
  expect(actual).toEqual([
    ['stylus', true],
    ['finger', false],
  ]);
});

it('lets the two gestures run simultaneously', () => {
  const [stylus, finger] = renderDetectors(SplitGestureArea);
  expect(stylus.gesture.config.simultaneousWith).toEqual([finger.gesture]);
});
