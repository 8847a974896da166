import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { ActionMenu } from './ActionMenu';
import { GestureBarrier } from './GestureBarrier';

it('lies under an open menu, where it cannot cover the items', async () => {
  const actions = [{ label: 'Rename', icon: 'pencil', onPress() {} }];
  render(<ActionMenu label="More" actions={actions} />, { wrapper: PaperProvider });
  fireEvent.press(screen.getByLabelText('More'));
  const item = await screen.findByLabelText('Rename', { includeHiddenElements: true });

  const nodesInPaintOrder = screen.UNSAFE_root.findAll(() => true);
  const barrierIndex = nodesInPaintOrder.indexOf(screen.UNSAFE_getByType(GestureBarrier));

  expect(barrierIndex).toBeLessThan(nodesInPaintOrder.indexOf(item));
});
