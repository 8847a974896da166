import { createDeviceCamera } from './camera/createDeviceCamera';
import { createDeviceIncomingDocuments } from './documents/createDeviceIncomingDocuments';
import { createSentryReporter } from './crashReports/createSentryReporter';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { createBundledFonts } from './fonts/createBundledFonts';
import { createDeviceHaptics } from './haptics/createDeviceHaptics';
import { createDeviceHashing } from './hashing/createDeviceHashing';
import { createDeviceImageDecoder } from './images/createDeviceImageDecoder';
import { createDeviceImageEncoder } from './images/createDeviceImageEncoder';
import { createDeviceKeyValueStore } from './keyValue/createDeviceKeyValueStore';
import { createDeviceLocation } from './location/createDeviceLocation';
import { createHttpMapTiles } from './maps/createHttpMapTiles';
import { createBlobMediaStore } from './media/createBlobMediaStore';
import { createMediaWorker } from './mediaWorker/createMediaWorker';
import { createWebViewHost } from './mediaWorker/createWebViewHost';
import { createDeviceMotion } from './motion/createDeviceMotion';
import { createDeviceNetwork } from './network/createDeviceNetwork';
import { createDevicePermissions } from './permissions/createDevicePermissions';
import { createDevicePickers } from './pickers/createDevicePickers';
import { createDevicePointers } from './pointers/createDevicePointers';
import { createServerServices, type ServerServices } from './server/createServerServices';
import type { Services } from './Services';
import { createDeviceSharing } from './sharing/createDeviceSharing';

export function createDeviceServices(server: ServerServices = createServerServices()): Services {
  const files = createDeviceFileStore();
  const hashing = createDeviceHashing();
  return {
    ...server,
    crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    camera: createDeviceCamera(),
    files,
    fonts: createBundledFonts(files),
    haptics: createDeviceHaptics(),
    hashing,
    imageDecoder: createDeviceImageDecoder(),
    imageEncoder: createDeviceImageEncoder(),
    keyValue: createDeviceKeyValueStore(),
    incomingDocuments: createDeviceIncomingDocuments(),
    location: createDeviceLocation(),
    mapTiles: createHttpMapTiles({
      urlTemplate: process.env.EXPO_PUBLIC_MAP_TILE_URL,
      attribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION,
      maxZoom: process.env.EXPO_PUBLIC_MAP_MAX_ZOOM,
    }),
    mediaWorker: createMediaWorker(createWebViewHost()),
    motion: createDeviceMotion(),
    network: createDeviceNetwork(),
    permissions: createDevicePermissions(),
    pickers: createDevicePickers(),
    pointers: createDevicePointers(),
    sharing: createDeviceSharing(files),
    createMediaStore: (client, cacheDirectory) =>
      createBlobMediaStore(client, cacheDirectory, { files, hashing }),
  };
}
