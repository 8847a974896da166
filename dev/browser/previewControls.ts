import type { FakeBillingState } from '@/dev/fakes/createFakeBilling';
import type { FakeMotionState } from '@/dev/fakes/createFakeMotion';
import type { MediaFaults } from '@/dev/fakes/createFakeMediaStore';
import type { SampleMapState } from '@/dev/fakes/createSampleMapTiles';
import type { Permission } from '@/services/permissions/Permissions';
import type { GeoPoint } from '@/types/maps';

type StoreName = 'files' | 'keyValue';

const STALL_POLL_INTERVAL_MS = 50;

/**
 * `window.plumbleafPreview` steers the browser's stand-ins. A test, or a developer in the console,
 * assigns its fields at any time. Fields assigned before the page loads override the defaults.
 */
export interface PreviewControls
  extends FakeBillingState, MediaFaults, FakeMotionState, SampleMapState {
  refusedPermissions: Permission[];
  /** Adds the sample projects. It is read once, when the page loads. */
  hasSampleProjects: boolean;
  /** Read once, when the page loads. */
  isMapConfigured: boolean;
  /** What "My location" finds. */
  position: GeoPoint;
  /** Makes the camera show one flat color. */
  isCameraCovered: boolean;
  /** Makes every write to the key-value store and the file store fail. */
  isStorageFull: boolean;
  /** Makes every read from this store fail. */
  unreadableStore: StoreName | null;
  /** Delays reads, exports, map tiles and the media worker's input until it is false again. */
  isStalled: boolean;
  /** Makes the camera fail to start, as when another app is using it. */
  isCameraBusy: boolean;
  /** Makes the camera's view throw while it renders. */
  isCameraCrashing: boolean;
  /** The stand-ins append what a phone would have done, such as "haptics:snap". */
  events: string[];
}

declare global {
  interface Window {
    plumbleafPreview: PreviewControls;
  }
}

/** Extends `billingState` in place, so that the fake billing sees later assignments. */
export function installPreviewControls(billingState: FakeBillingState): PreviewControls {
  const defaults = {
    refusedPermissions: [],
    hasSampleProjects: false,
    isMapConfigured: true,
    isMapOffline: false,
    position: { latitude: 59.9139, longitude: 10.7522 },
    isCameraCovered: false,
    hasMotionSensors: true,
    motionSamples: [],
    isStorageFull: false,
    unreadableStore: null,
    isStalled: false,
    isCameraBusy: false,
    isCameraCrashing: false,
    isMediaFailing: false,
    mediaDelayMs: 0,
    events: [],
  };
  window.plumbleafPreview = Object.assign(billingState, defaults, window.plumbleafPreview);
  return window.plumbleafPreview;
}

export function assertStorageAvailable(controls: PreviewControls): void {
  if (controls.isStorageFull) throw new Error('ENOSPC: No space left on device');
}

export async function waitWhileStalled(controls: PreviewControls): Promise<void> {
  while (controls.isStalled) {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
}

/** Delays or fails a read, as `isStalled` and `unreadableStore` specify. */
export async function applyReadFaults(controls: PreviewControls, store: StoreName): Promise<void> {
  await waitWhileStalled(controls);
  if (controls.unreadableStore === store) throw new Error('EIO: Input/output error');
}
