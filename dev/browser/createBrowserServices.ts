import { hashBytes } from '@/core/records/hashes';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createBundledFonts } from '@/services/fonts/createBundledFonts';
import { createMediaWorker } from '@/services/mediaWorker/createMediaWorker';
import type { Services } from '@/services/Services';

import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserImageDecoder } from './createBrowserImageDecoder';
import { createBrowserKeyValueStore } from './createBrowserKeyValueStore';
import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserSharing } from './createBrowserSharing';
import { createIframeHost } from './createIframeHost';
import { installPreviewControls } from './previewControls';

export function createBrowserServices(): Services {
  const billing = createFakeBilling();
  const controls = installPreviewControls(billing.state);
  const files = createBrowserFileStore(controls);
  return {
    billing,
    files,
    fonts: createBundledFonts(files),
    haptics: { play: (feedback) => void controls.events.push(`haptics:${feedback}`) },
    hashing: { computeSha256: async (bytes) => hashBytes(bytes) },
    imageDecoder: createBrowserImageDecoder(),
    keyValue: createBrowserKeyValueStore(controls),
    mediaWorker: createMediaWorker(createIframeHost()),
    permissions: {
      request: async (permission) => !controls.refusedPermissions.includes(permission),
      openSystemSettings: async () => void controls.events.push('permissions:openSystemSettings'),
    },
    pickers: createBrowserPickers(),
    sharing: createBrowserSharing(files),
  };
}
