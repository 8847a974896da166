import { ApiError } from '@/core/api/ApiError';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers();

/** The server answers every push of the phone's oldest project with HTTP 500. */
async function createFailingPush() {
  const server = createMemoryServer();
  const devices = await createSyncedDevices(server);
  const { phone, projectId } = devices;
  const { callFunction } = server;
  const attemptTimes: number[] = [];
  const failingCalls = jest.spyOn(server, 'callFunction').mockImplementation(async (name, body) => {
    if (name !== 'syncPush' || body.id !== projectId) return callFunction(name, body);
    attemptTimes.push(Date.now());
    throw new ApiError('internal');
  });
  await phone.drawStroke(projectId);
  return { ...devices, attemptTimes, repairServer: () => failingCalls.mockRestore() };
}

describe('a record that keeps getting HTTP 500', () => {
  it('does not hold back the push of another', async () => {
    const { phone, projectId } = await createFailingPush();
    const otherId = await phone.createProject('Barn');
    await phone.sync();
    expect([projectId, otherId].map((id) => phone.getStatus(id))).toEqual(['waiting', 'synced']);
  });

  it('does not hold back the pull of another', async () => {
    const { phone, tablet } = await createFailingPush();
    const otherId = await tablet.createProject('Barn');
    await syncInOrder(tablet);
    await phone.sync();
    expect(phone.getProject(otherId)).toMatchObject({ name: 'Barn' });
  });

  it('does not delay a later edit to another', async () => {
    const { phone } = await createFailingPush();
    phone.engine.start();
    await phone.engine.syncNow();
    await jest.advanceTimersByTimeAsync(600_000);
    const otherId = await phone.createProject('Barn');
    await jest.advanceTimersByTimeAsync(5000);
    phone.engine.stop();
    expect(phone.getStatus(otherId)).toBe('synced');
  });

  it('is retried less and less often', async () => {
    const { phone, attemptTimes } = await createFailingPush();
    phone.engine.start();
    await phone.engine.syncNow();
    await jest.advanceTimersByTimeAsync(1_200_000);
    phone.engine.stop();
    expect(attemptTimes.at(-1) - attemptTimes.at(-2)).toBeGreaterThanOrEqual(300_000);
  });

  it('is reported as a failure of the server', async () => {
    const { phone } = await createFailingPush();
    await phone.sync();
    expect(phone.engine.store.getState().failure).toContain('went wrong on the server');
  });

  it('syncs once the server works again', async () => {
    const { phone, projectId, repairServer } = await createFailingPush();
    await phone.sync();
    repairServer();
    await syncInOrder(phone);
    expect(phone.getStatus(projectId)).toBe('synced');
  });
});
