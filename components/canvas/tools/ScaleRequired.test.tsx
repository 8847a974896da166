import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSheet } from '@/testing/createToolDriver';
import { advanceTimers, renderCanvasScreen } from '@/testing/renderCanvasScreen';

jest.mock('@/components/canvas/CanvasSurface', () => ({ CanvasSurface: () => null }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(500);
}

describe('the Measure group on a sheet that is not to scale', () => {
  beforeEach(async () => {
    await renderCanvasScreen({ sheet: createTestSheet({ scaleRatio: null }) });
    await pressButton('Measure');
    await pressButton('Close panel');
  });

  it('stays open when Scale setup is closed without a scale', () => {
    expect(screen.getByText('Scale pen: This sheet has no scale yet.')).toBeTruthy();
  });

  it('opens Perspective, which needs no scale', async () => {
    await pressButton('Perspective');
    expect(screen.getByRole('button', { name: 'One-point' })).toBeTruthy();
  });
});
