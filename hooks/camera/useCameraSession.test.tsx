import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { AppContext } from '@/hooks/app/useApp';
import { createWalkSamples } from '@/testing/motionFixtures';

import { useCameraSession } from './useCameraSession';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

async function renderSession({ isGranted = true, hasSensors = true } = {}) {
  useIsFocused.mockReturnValue(true);
  const listeners = new Set();
  const motion = {
    isAvailable: async () => hasSensors,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const permissions = { request: jest.fn().mockResolvedValue(isGranted) };
  const app = { services: { motion, permissions } };
  const useSession = jest.fn(() => useCameraSession({ isFollowingSteps: true }));
  const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
  const hook = renderHook(useSession, { wrapper });
  await act(async () => {});
  return { ...hook, listeners, permissions, useSession };
}

it('follows the sensors without a render', async () => {
  const { result, listeners, useSession } = await renderSession();
  const [emitSample] = listeners;
  useSession.mockClear();
  act(() => createWalkSamples(2).forEach((sample) => emitSample(sample)));
  expect(result.current.pose.get().position[1]).toBeCloseTo(1.4);
  expect(useSession).not.toHaveBeenCalled();
});

it('stops the camera and the sensors when the screen loses focus', async () => {
  const { result, rerender, listeners } = await renderSession();
  useIsFocused.mockReturnValue(false);
  rerender();
  expect([result.current.isRunning, listeners.size]).toEqual([false, 0]);
});

it('cannot capture after regaining focus until the camera has started again', async () => {
  const { result, rerender } = await renderSession();
  act(() => result.current.handleCameraReady());
  for (const isFocused of [false, true]) {
    useIsFocused.mockReturnValue(isFocused);
    rerender();
  }
  expect(result.current.canCapture).toBe(false);
});

it('does not ask for the camera on a device without sensors', async () => {
  const { result, permissions } = await renderSession({ hasSensors: false });
  expect(result.current.status).toBe('noSensors');
  expect(permissions.request).not.toHaveBeenCalled();
});

it('starts on a retry once the camera is allowed', async () => {
  const { result, permissions } = await renderSession({ isGranted: false });
  permissions.request.mockResolvedValue(true);
  await act(async () => result.current.retry());
  expect(result.current.isRunning).toBe(true);
});

it('stops the sensors when the camera fails', async () => {
  const { result, listeners } = await renderSession();
  act(() => result.current.handleCameraError());
  expect([result.current.status, listeners.size]).toEqual(['failed', 0]);
});
