import type { Authentication } from './auth/Authentication';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { IncomingDocuments } from './documents/IncomingDocuments';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { FilePath, FileStore } from './files/FileStore';
import type { Fonts } from './fonts/Fonts';
import type { FunctionsClient } from './functions/FunctionsClient';
import type { Haptics } from './haptics/Haptics';
import type { Hashing } from './hashing/Hashing';
import type { ImageDecoder } from './images/ImageDecoder';
import type { ImageEncoder } from './images/ImageEncoder';
import type { KeyValueStore } from './keyValue/KeyValueStore';
import type { Location } from './location/Location';
import type { MapTiles } from './maps/MapTiles';
import type { MediaStore } from './media/MediaStore';
import type { MediaWorker } from './mediaWorker/MediaWorker';
import type { Motion } from './motion/Motion';
import type { Network } from './network/Network';
import type { Permissions } from './permissions/Permissions';
import type { Pickers } from './pickers/Pickers';
import type { Pointers } from './pointers/Pointers';
import type { Sharing } from './sharing/Sharing';
import type { SyncClient } from './sync/SyncClient';

/** Every external dependency of the app. */
export interface Services {
  readonly auth: Authentication;
  readonly billing: Billing;
  readonly camera: Camera;
  readonly crashReporter: CrashReporter;
  readonly files: FileStore;
  readonly fonts: Fonts;
  readonly functions: FunctionsClient;
  readonly haptics: Haptics;
  readonly hashing: Hashing;
  readonly imageDecoder: ImageDecoder;
  readonly imageEncoder: ImageEncoder;
  readonly incomingDocuments: IncomingDocuments;
  readonly keyValue: KeyValueStore;
  readonly location: Location;
  /** Null when no provider is configured. */
  readonly mapTiles: MapTiles | null;
  readonly mediaWorker: MediaWorker;
  readonly motion: Motion;
  readonly network: Network;
  readonly permissions: Permissions;
  readonly pickers: Pickers;
  readonly pointers: Pointers;
  readonly sharing: Sharing;
  /** Returns the store of the account that `client` and `cacheDirectory` belong to. */
  createMediaStore(client: SyncClient, cacheDirectory: FilePath): MediaStore;
}
