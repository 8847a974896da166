import { act, fireEvent, screen } from '@testing-library/react-native';

import * as touchable from '@/components/ui/Touchable';
import { createElementEdit } from '@/core/document/operations';
import { createHandDrawnStroke } from '@/testing/createLibraryFixture';
import { advanceTimers, renderCanvasScreen } from '@/testing/renderCanvasScreen';

jest.mock('@/components/canvas/CanvasSurface', () => ({ CanvasSurface: () => null }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const Touchable = jest.spyOn(touchable, 'Touchable');
const getRenderedButtons = () => Touchable.mock.calls.map(([props]) => props['aria-label']);

function commitStroke({ editor }) {
  const [layer] = editor.sheet.layers;
  const stroke = createHandDrawnStroke(layer.elements.flat().length + 1, 5);
  act(() => editor.apply([createElementEdit(layer.id, [], [stroke])]));
}

describe('rendering', () => {
  /** Two strokes are drawn and saved, so Undo stays enabled after one undo. */
  async function renderEditedSheet() {
    const canvas = await renderCanvasScreen();
    commitStroke(canvas.getSession());
    commitStroke(canvas.getSession());
    await advanceTimers(2000);
    canvas.renderedScreens.length = 0;
    Touchable.mockClear();
    return canvas;
  }

  it('renders each button once when the sheet opens', async () => {
    Touchable.mockClear();
    await renderCanvasScreen();
    expect(getRenderedButtons().filter((label) => label === 'Layers')).toHaveLength(1);
  });

  it('renders no screen for a stroke and its autosave', async () => {
    const { getSession, renderedScreens } = await renderEditedSheet();
    commitStroke(getSession());
    await advanceTimers(2000);
    expect(renderedScreens).toEqual([]);
  });

  it('renders only Redo for an undo', async () => {
    await renderEditedSheet();
    fireEvent.press(screen.getByLabelText('Undo'));
    expect(getRenderedButtons()).toEqual(['Redo']);
  });

  it('brings a covered screen up to date when the user returns', async () => {
    const { app, projectId, navigation } = await renderEditedSheet();
    await act(() => app.library.renameProject(projectId, 'Barn'));
    act(() => navigation.goBack());
    await advanceTimers();
    expect(screen.getByRole('heading', { name: 'Barn' })).toBeTruthy();
  });
});
