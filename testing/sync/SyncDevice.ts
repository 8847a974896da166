import { ApiError } from '@/core/api/ApiError';
import { createFakeMediaStore } from '@/dev/fakes/createFakeMediaStore';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { createBlobMediaStore } from '@/services/media/createBlobMediaStore';
import { createSyncClient } from '@/services/sync/createSyncClient';
import { createLibrary } from '@/storage/projects/createLibrary';
import type { Library } from '@/storage/projects/Library';
import { SyncEngine } from '@/storage/sync/SyncEngine';
import { addStrokes, createDrawnSheet, getElements } from '@/testing/createLibraryFixture';
import { NODE_HASHING } from '@/testing/nodeHashing';

export type SyncServer = FunctionsClient & { userId: string };

/** The app's storage and sync on one device, whose clock and network a test controls. */
export class SyncDevice {
  readonly values = new Map<string, string>();
  readonly fileContents = new Map<string, Uint8Array>();
  readonly mediaFaults = { isMediaFailing: false, mediaDelayMs: 0 };
  clockOffsetMs = 0;
  sentByteCount = 0;
  getNetworkFault: (functionName: string) => 'request' | 'reply' | null = () => null;
  library!: Library;
  engine!: SyncEngine;

  private constructor(private readonly server: SyncServer) {}

  static async create(server: SyncServer) {
    const device = new SyncDevice(server);
    await device.restart();
    return device;
  }

  /** Keeps only what is stored. */
  async restart(keyValue = createMemoryKeyValueStore(this.values)) {
    this.engine?.stop();
    const files = createMemoryFileStore(this.fileContents);
    this.library = await createLibrary({
      keyValue,
      files,
      hashing: NODE_HASHING,
      namespace: this.server.userId,
      getTier: () => 'pro',
      now: () => Date.now() + this.clockOffsetMs,
    });
    const client = createSyncClient({ callFunction: this.callFunction }, this.server.userId);
    const mediaStore = createFakeMediaStore(
      this.mediaFaults,
      createBlobMediaStore(client, this.library.cacheDirectory, { files, hashing: NODE_HASHING }),
    );
    this.engine = new SyncEngine(this.library.context, { client, mediaStore });
  }

  /** One pass, with no background sync before or after it. */
  async sync() {
    this.engine.start();
    const isComplete = await this.engine.syncNow();
    this.engine.stop();
    return isComplete;
  }

  async createProject(name = 'House', sheet = createDrawnSheet(1)) {
    const { id } = await this.library.createProject(name);
    await this.library.addSheets(id, [sheet]);
    return id;
  }

  loadSheet(projectId: string) {
    return this.library.loadSheet(projectId, this.getProject(projectId).sheetIds[0]);
  }

  /** Saves one more stroke, and resolves to its id. */
  async drawStroke(projectId: string) {
    const sheet = addStrokes(await this.loadSheet(projectId), 1);
    this.library.scheduleSave(projectId, sheet);
    await this.library.flushPendingSaves();
    return getElements(sheet).at(-1)!.id;
  }

  async getStrokeIds(projectId: string) {
    return getElements(await this.loadSheet(projectId)).map((element) => element.id);
  }

  getProject(projectId: string) {
    return this.library.store.getState().projects[projectId];
  }

  getProjects() {
    return Object.values(this.library.store.getState().projects);
  }

  getConflictCopies() {
    return this.getProjects().filter(({ name }) => name.endsWith(' (conflict)'));
  }

  getStatus(projectId: string) {
    return this.engine.store.getState().statuses[`project.${projectId}`];
  }

  private callFunction: FunctionsClient['callFunction'] = async (name, body, options) => {
    const fault = this.getNetworkFault(name);
    if (fault === 'request') throw new ApiError('unreachable');
    this.sentByteCount += JSON.stringify(body).length;
    const reply = await this.server.callFunction(name, body, options);
    if (fault === 'reply') throw new ApiError('unreachable');
    return reply;
  };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    if (!(await device.sync()))
      throw new Error(`Sync failed: ${device.engine.store.getState().failure}`);
  }
}

/** Two devices that both have one synced project. */
export async function createSyncedDevices(server: SyncServer, sheet = createDrawnSheet(1)) {
  const [phone, tablet] = [await SyncDevice.create(server), await SyncDevice.create(server)];
  const projectId = await phone.createProject('House', sheet);
  await syncInOrder(phone, tablet);
  return { phone, tablet, projectId };
}
