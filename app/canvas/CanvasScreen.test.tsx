import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import * as touchable from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { createSheet } from '@/core/document/createSheet';
import { addLayer } from '@/core/document/layerCommands';
import { createElementEdit, createLayerUpdate } from '@/core/document/operations';
import {
  createHandDrawnStroke,
  createImageUnderlay,
  getElements,
} from '@/testing/createLibraryFixture';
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

async function pressButtons(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTimers();
  }
}

/** Gives the mounted tool a gesture through `points`, in sheet pixels. */
function dragTool(session, ...points) {
  const events = [
    ['pointerDown', points[0]],
    ...points.slice(1).map((point) => ['pointerMove', point]),
    ['pointerUp', points.at(-1)],
  ];
  act(() => events.forEach(([type, [x, y]]) => session.handleEvent({ type, point: { x, y } })));
}

function lockActiveLayer({ editor }) {
  act(() => editor.apply([createLayerUpdate(editor.sheet.layers[0], { locked: true })]));
}

/** The editor that the library holds for the open sheet, as sync sees it. */
const getOpenEditor = (app) => [...app.library.context.openEditors.editors][0];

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

describe('a wall length without a direction', () => {
  const QUESTION = 'Discard what you typed?';

  async function typeLength() {
    const canvas = await renderCanvasScreen();
    await pressButtons('Measure', 'Measure a room');
    dragTool(canvas.getSession(), [-500, -500]);
    await pressButtons('3', '4');
    return canvas;
  }

  it.each(['Close panel', 'Readings', 'Layers', 'Eraser', 'Back'])(
    'stays when the user declines the question after %s',
    async (label) => {
      await typeLength();
      await pressButtons(label, 'Keep editing');
      expect(screen.getByText('34 m')).toBeTruthy();
    },
  );

  it('is discarded when the user agrees', async () => {
    const { navigation } = await typeLength();
    await pressButtons('Back', 'Discard');
    expect(navigation.getCurrentRoute().name).toBe('Project');
  });

  it('needs no question once it is saved', async () => {
    await typeLength();
    await pressButtons('Right', 'Close panel');
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('stays when a locked layer refuses the wall', async () => {
    lockActiveLayer((await typeLength()).getSession());
    await pressButtons('Right');
    expect(screen.getByText('34 m')).toBeTruthy();
  });

  it('makes sync wait', async () => {
    const { app } = await typeLength();
    expect(getOpenEditor(app).isIdle()).toBe(false);
  });
});

describe('a reload by sync', () => {
  async function reloadSheet({ app, getSession }) {
    await advanceTimers(2000);
    const previous = getSession();
    act(() => getOpenEditor(app).reload());
    await advanceTimers();
    expect(getSession()).not.toBe(previous);
    getSession().setLayout(Dimensions.get('window'), { top: 0, right: 0, bottom: 0, left: 0 });
  }

  it('keeps the viewport', async () => {
    const canvas = await renderCanvasScreen();
    const expected = { x: 30, y: -40, scale: 2.5, angleRadians: 0.5 };
    canvas.getSession().viewport.set(expected);
    await reloadSheet(canvas);
    expect(canvas.getSession().viewport.get()).toEqual(expected);
  });

  it('keeps the active layer', async () => {
    const canvas = await renderCanvasScreen();
    const { editor, store } = canvas.getSession();
    const bottomLayerId = editor.sheet.layers[0].id;
    act(() => editor.apply(addLayer(editor.sheet, bottomLayerId).operations));
    act(() => store.setState({ activeLayerId: bottomLayerId }));
    await reloadSheet(canvas);
    expect(canvas.getSession().store.getState().activeLayerId).toBe(bottomLayerId);
  });
});

describe('pens on a photo', () => {
  const underlay = {
    ...createImageUnderlay('a'.repeat(64)),
    type: 'photo',
    widthPx: 4032,
    heightPx: 3024,
  };
  const getDrawnWidthMm = (session) =>
    session.frameState.inputSettings.get().freehandPen.style.widthMm;
  const renderPhoto = () =>
    renderCanvasScreen({
      sheet: createSheet({ name: 'Site', units: 'm', scaleRatio: null, underlay }),
    });

  it('draws 2 mm wide over 12 megapixels', async () => {
    expect(getDrawnWidthMm((await renderPhoto()).getSession())).toBe(2);
  });

  it('returns to 0.35 mm on paper', async () => {
    const settings = (await renderPhoto()).app.settingsStore.getState();
    screen.unmount();
    expect(getDrawnWidthMm((await renderCanvasScreen({ settings })).getSession())).toBe(0.35);
  });
});

describe('the default color', () => {
  async function drawWithTool(label, settings) {
    const session = (await renderCanvasScreen({ settings })).getSession();
    await pressButtons('Shapes and notes', label);
    dragTool(session, [-500, -500], [-200, -200]);
    return getElements(session.editor.sheet).at(-1);
  }

  it.each([
    ['Revision cloud', COLORS.markup],
    ['Stamp', COLORS.markup],
    ['Rectangle', COLORS.ink],
  ])('of %s is %s', async (label, expected) => {
    expect((await drawWithTool(label)).color).toBe(expected);
  });

  it('gives way to a chosen color', async () => {
    const settings = { color: '#2f5aa3', recentColors: ['#2f5aa3'] };
    expect((await drawWithTool('Revision cloud', settings)).color).toBe('#2f5aa3');
  });
});

describe('a ratio change that takes several slices', () => {
  async function startRatioChange() {
    const { getSession } = await renderCanvasScreen();
    await pressButtons(/^Scale: /);
    let timeMs = Date.now();
    const getTime = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 100));
    await act(async () => void fireEvent.press(screen.getByText('1:100')));
    getTime.mockRestore();
    return getSession().editor;
  }

  it('shows its progress', async () => {
    await startRatioChange();
    expect(screen.getByText('Changing the scale')).toBeTruthy();
  });

  it('sets the ratio', async () => {
    const editor = await startRatioChange();
    await advanceTimers();
    expect(editor.sheet.scaleRatio).toBe(100);
  });

  it('keeps the ratio after Cancel', async () => {
    const editor = await startRatioChange();
    await pressButtons('Cancel');
    expect(editor.sheet.scaleRatio).toBe(50);
  });
});

it('withdraws the offer to unlock a layer when its sheet closes', async () => {
  const { getSession, navigation } = await renderCanvasScreen();
  lockActiveLayer(getSession());
  act(() => void getSession().requireEditableLayer());
  act(() => navigation.goBack());
  await advanceTimers();
  expect(screen.queryByLabelText('Unlock')).toBeNull();
});

it('stores a note that is being typed when the user leaves the app', async () => {
  const { getSession, reloadSheet } = await renderCanvasScreen();
  await pressButtons('Shapes and notes');
  dragTool(getSession(), [-500, -500]);
  fireEvent.changeText(screen.getByLabelText('Note text'), 'Damp wall');
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener('background'));
  await advanceTimers();
  expect(getElements(await reloadSheet()).at(-1).text).toBe('Damp wall');
});
