import { millisecondsInDay } from 'date-fns/constants';

import { createRandom } from '@/utils/createRandom';

import { SyncDevice, syncInOrder, type SyncServer } from './SyncDevice';

const CLOCK_OFFSETS_MS = [-365 * millisecondsInDay, 0, 365 * millisecondsInDay];

interface Simulation {
  readonly seed: number;
  readonly stepCount: number;
  /** Runs after each step, such as to let time pass. */
  afterStep(random: () => number, devices: SyncDevice[]): Promise<void>;
}

async function readContent(device: SyncDevice) {
  const projects = device.getProjects().sort((first, second) => first.id.localeCompare(second.id));
  return Promise.all(
    projects.map(async ({ id, name, deletedAt }) => ({
      id,
      name,
      isDeleted: deletedAt !== null,
      strokeIds: await device.getStrokeIds(id),
    })),
  );
}

/** Three devices, with clocks a year apart, edit and sync at random over an unreliable network. */
export async function simulateDevices(
  server: SyncServer,
  { seed, stepCount, afterStep }: Simulation,
) {
  const random = createRandom(seed);
  const choose = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  const devices: SyncDevice[] = [];
  for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
    devices.push(Object.assign(await SyncDevice.create(server), { clockOffsetMs }));
  }
  await devices[0].createProject();
  await syncInOrder(...devices);
  for (const device of devices) {
    device.getNetworkFault = () =>
      choose(['request', 'reply', null, null, null, null, null, null] as const);
  }

  /** Every stroke that was drawn, except those that the user then deleted for good. */
  const expectedStrokeIds = new Set<string>();
  const draw = async (device: SyncDevice, id: string) =>
    expectedStrokeIds.add(await device.drawStroke(id));
  const sync = (device: SyncDevice) => device.sync();
  const deviceActions = [
    ...Array.from({ length: 6 }, () => sync),
    (device: SyncDevice) => device.restart(),
    (device: SyncDevice) => device.restart().then(() => device.library.collectGarbage()),
  ];
  const projectActions = [
    ...Array.from({ length: 7 }, () => draw),
    (device: SyncDevice, id: string) => device.library.renameProject(id, `Name ${random()}`),
    (device: SyncDevice, id: string) => device.library.deleteProject(id),
  ];
  const deletedProjectActions = [
    (device: SyncDevice, id: string) => device.library.restoreProject(id),
    async (device: SyncDevice, id: string) => {
      (await device.getStrokeIds(id)).forEach((strokeId) => expectedStrokeIds.delete(strokeId));
      await device.library.purgeProject(id);
    },
  ];

  for (let step = 0; step < stepCount; step++) {
    const device = choose(devices);
    const project = choose(device.getProjects());
    if (random() < 0.5) await choose(deviceActions)(device);
    else if (!project || random() < 0.05) await device.createProject(`Project ${step}`);
    else
      await choose(project.deletedAt === null ? projectActions : deletedProjectActions)(
        device,
        project.id,
      );
    await afterStep(random, devices);
  }

  for (const device of devices) device.getNetworkFault = () => null;
  // A new device shows what the server has, whatever the others have kept.
  const newDevice = await SyncDevice.create(server);
  await syncInOrder(...devices, ...devices, newDevice);
  return {
    expectedStrokeIds: [...expectedStrokeIds],
    serverContent: await readContent(newDevice),
    deviceContents: await Promise.all(devices.map(readContent)),
  };
}

/** A device whose clock is ahead drops a project from its own "Recently deleted" early. */
export function expectConvergence({
  expectedStrokeIds,
  serverContent,
  deviceContents,
}: Awaited<ReturnType<typeof simulateDevices>>) {
  const getActive = (content: typeof serverContent) =>
    content.filter((project) => !project.isDeleted);
  for (const content of deviceContents)
    expect(getActive(content)).toEqual(getActive(serverContent));

  const storedStrokeIds = new Set(serverContent.flatMap((project) => project.strokeIds));
  expect(expectedStrokeIds.filter((id) => !storedStrokeIds.has(id))).toEqual([]);

  const copies = serverContent
    .filter(({ name }) => name.endsWith(' (conflict)'))
    .map(({ name, isDeleted, strokeIds }) => [name, isDeleted, ...strokeIds].join());
  expect(copies).toEqual([...new Set(copies)]);
}
