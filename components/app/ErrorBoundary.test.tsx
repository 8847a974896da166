import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppContext } from '@/hooks/app/useApp';
import { createFeedback } from '@/storage/feedback/feedbackStore';
import { addStrokes, createLibraryFixture } from '@/testing/createLibraryFixture';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);
jest.spyOn(console, 'error').mockImplementation(() => {});

const error = new Error('render failed');

async function renderFailingScreen() {
  const { library, projectId, sheet } = await createLibraryFixture();
  library.scheduleSave(projectId, addStrokes(sheet, 1));
  const flushPendingSaves = jest.spyOn(library, 'flushPendingSaves');
  const reportError = jest.fn();
  const app = { library, feedback: createFeedback(), services: { crashReporter: { reportError } } };
  const FailingScreen = jest.fn(() => {
    throw error;
  });
  render(
    <AppContext value={app}>
      <ErrorBoundary app={app}>
        <FailingScreen />
      </ErrorBoundary>
    </AppContext>,
  );
  await act(async () => {});
  return { flushPendingSaves, reportError, FailingScreen };
}

it('flushes pending saves', async () => {
  expect((await renderFailingScreen()).flushPendingSaves).toHaveBeenCalled();
});

it('reports the error', async () => {
  expect((await renderFailingScreen()).reportError).toHaveBeenCalledWith(error);
});

it('mounts the screens again on Restart', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Projects</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Projects')).toBeTruthy();
});
