import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createFeedback } from '@/storage/feedback/feedbackStore';
import { SyncEngine } from '@/storage/sync/SyncEngine';
import { addStrokes, createLibraryFixture } from '@/testing/createLibraryFixture';

import { createApp } from './createApp';
import { loadApp } from './loadApp';

jest.mock('./loadApp', () => ({ loadApp: jest.fn() }));
jest.mock('./RootNavigator', () => ({ RootNavigator: () => null }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderApp() {
  const fixture = await createLibraryFixture();
  const services = {
    auth: { watchUser: () => () => {} },
    mediaWorker: { HostView: () => null },
    network: { watchConnections: () => () => {} },
  };
  jest.mocked(loadApp).mockResolvedValue(
    createStore(() => ({
      services,
      library: fixture.library,
      sync: new SyncEngine(fixture.library.context, null),
      entitlementStore: createStore(() => ({ tier: 'free' })),
      feedback: createFeedback(),
      refreshEntitlement: async () => true,
    })),
  );
  const Root = createApp(services);
  render(<Root />);
  await act(async () => {});
  return fixture;
}

it('starts on a retry after a failed launch', async () => {
  jest.mocked(loadApp).mockRejectedValueOnce(new Error('The database is locked'));
  await renderApp();
  expect(screen.getByText(/The database is locked/)).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.queryByText("Plumbleaf couldn't start")).toBeNull();
});

it('flushes pending saves when the app goes to the background', async () => {
  const { library } = await renderApp();
  const flushPendingSaves = jest.spyOn(library, 'flushPendingSaves');
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => listener('background'));
  expect(flushPendingSaves).toHaveBeenCalled();
});

it('shows a failed save until a retry stores it', async () => {
  const { library, keyValue, projectId, sheet } = await renderApp();
  jest.spyOn(keyValue, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
  library.scheduleSave(projectId, addStrokes(sheet, 1));
  await act(() => library.flushPendingSaves());
  expect(screen.getByText('Changes not saved yet')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.queryByText('Changes not saved yet')).toBeNull();
});
