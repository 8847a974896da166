import { createEmulatorServices } from '@/dev/createEmulatorServices';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createFakeMotion } from '@/dev/fakes/createFakeMotion';
import { createFakeMediaStore } from '@/dev/fakes/createFakeMediaStore';
import { createSampleMapTiles } from '@/dev/fakes/createSampleMapTiles';
import { createBundledFonts } from '@/services/fonts/createBundledFonts';
import type { MapTiles } from '@/services/maps/MapTiles';
import { createBlobMediaStore } from '@/services/media/createBlobMediaStore';
import { createMediaWorker } from '@/services/mediaWorker/createMediaWorker';
import { SingleGestureArea } from '@/services/pointers/SingleGestureArea';
import type { Services } from '@/services/Services';

import { createBrowserAuth } from './createBrowserAuth';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserHashing } from './createBrowserHashing';
import { createBrowserImageDecoder } from './createBrowserImageDecoder';
import { createBrowserImageEncoder } from './createBrowserImageEncoder';
import { createBrowserIncomingDocuments } from './createBrowserIncomingDocuments';
import { createBrowserKeyValueStore } from './createBrowserKeyValueStore';
import { createBrowserNetwork } from './createBrowserNetwork';
import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserSharing } from './createBrowserSharing';
import { createIframeHost } from './createIframeHost';
import { installPreviewControls, waitWhileStalled, type PreviewControls } from './previewControls';

function createBrowserMapTiles(controls: PreviewControls): MapTiles {
  const mapTiles = createSampleMapTiles(window.devicePixelRatio > 1 ? 512 : 256, controls);
  return {
    ...mapTiles,
    async fetchTile(tile) {
      await waitWhileStalled(controls);
      return mapTiles.fetchTile(tile);
    },
  };
}

export function createBrowserServices(): Services {
  const fakeBilling = createFakeBilling();
  const controls = installPreviewControls(fakeBilling.state);
  const motion = createFakeMotion(controls);
  const files = createBrowserFileStore(controls);
  const server = createEmulatorServices({
    appUrl: window.location.href,
    fakeBilling,
    createAuth: createBrowserAuth,
  });
  const hashing = createBrowserHashing();
  return {
    ...server,
    crashReporter: {
      // Rethrowing makes a browser test fail on an error that the error boundary caught.
      reportError: (error) => window.reportError(error),
    },
    camera: createBrowserCamera(motion, controls),
    files,
    fonts: createBundledFonts(files),
    haptics: { play: (feedback) => void controls.events.push(`haptics:${feedback}`) },
    hashing,
    imageDecoder: createBrowserImageDecoder(),
    imageEncoder: createBrowserImageEncoder(),
    keyValue: createBrowserKeyValueStore(controls),
    incomingDocuments: createBrowserIncomingDocuments(),
    location: { getPosition: async () => controls.position },
    mapTiles: controls.isMapConfigured ? createBrowserMapTiles(controls) : null,
    mediaWorker: createMediaWorker(createIframeHost(controls)),
    motion,
    network: createBrowserNetwork(),
    permissions: {
      request: async (permission) => !controls.refusedPermissions.includes(permission),
      openSystemSettings: async () => void controls.events.push('permissions:openSystemSettings'),
    },
    pickers: createBrowserPickers(),
    pointers: { PointerArea: SingleGestureArea },
    sharing: createBrowserSharing(files),
    createMediaStore: (client, cacheDirectory) =>
      createFakeMediaStore(
        controls,
        createBlobMediaStore(client, cacheDirectory, { files, hashing }),
      ),
  };
}
