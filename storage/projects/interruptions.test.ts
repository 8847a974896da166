import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { createFailingKeyValueStore, WRITE_FAULTS } from '@/testing/createFailingKeyValueStore';
import {
  addStrokes,
  createDrawnSheet,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';

import type { Library } from './Library';

const BEFORE = { House: { Plan: 10 } };

const SCENARIOS = [
  {
    name: 'saving a stroke',
    after: { House: { Plan: 11 } },
    async run(library, projectId, sheet) {
      library.scheduleSave(projectId, addStrokes(await library.loadSheet(projectId, sheet.id), 1));
      if (!(await library.flushPendingSaves())) throw new Error(library.store.getState().saveError);
    },
  },
  {
    name: 'adding sheets',
    after: { House: { Plan: 10, A: 11, B: 3 } },
    run: (library, projectId) =>
      library.addSheets(projectId, [createDrawnSheet(11, 20, 'A'), createDrawnSheet(3, 20, 'B')]),
  },
  {
    name: 'deleting a sheet',
    after: { House: {} },
    run: (library, projectId, sheet) => library.deleteSheet(projectId, sheet.id),
  },
  {
    name: 'duplicating a sheet',
    after: { House: { Plan: 10, 'Plan copy': 10 } },
    run: (library, projectId, sheet) => library.duplicateSheet(projectId, sheet.id),
  },
  {
    name: 'creating a project',
    after: { ...BEFORE, Shed: {} },
    run: (library) => library.createProject('Shed'),
  },
  {
    name: 'importing a drawing set as a new project',
    after: { ...BEFORE, Set: { A: 0, B: 0 } },
    run: (library) =>
      library.importProject('Set', [createDrawnSheet(0, 0, 'A'), createDrawnSheet(0, 0, 'B')]),
  },
  {
    name: 'duplicating a project',
    after: { ...BEFORE, 'House copy': { Plan: 10 } },
    run: (library, projectId) => library.duplicateProject(projectId),
  },
  {
    name: 'deleting a project',
    after: { 'House (deleted)': { Plan: 10 } },
    run: (library, projectId) => library.deleteProject(projectId),
  },
];

/** Loads every sheet, and returns stroke counts by project name and sheet name. */
async function getStrokeCounts(library: Library) {
  const counts = {};
  expect(library.store.getState().unreadableProjectCount).toBe(0);
  for (const project of Object.values(library.store.getState().projects)) {
    const sheets = await Promise.all(
      project.sheetIds.map((id) => library.loadSheet(project.id, id)),
    );
    counts[project.name + (project.deletedAt ? ' (deleted)' : '')] = Object.fromEntries(
      sheets.map((sheet) => [sheet.name, getElements(sheet).length]),
    );
  }
  return counts;
}

/** Runs `run` once for each of its writes, failing at that write. */
async function runWithEachFailure(run, fault?, fixturePromise = createLibraryFixture()) {
  const { values, projectId, sheet, openLibrary } = await fixturePromise;
  const results = [];
  for (let failureIndex = 0; ; failureIndex++) {
    const valuesCopy = new Map(values);
    const keyValue = createFailingKeyValueStore(valuesCopy, failureIndex, fault);
    const library = await openLibrary({ keyValue });
    const runAgain = () => run(library, projectId, sheet);
    const error = await runAgain().then(
      () => null,
      (reason) => reason,
    );
    if (!keyValue.hasFailed()) break;
    const reopen = () => openLibrary({ keyValue: createMemoryKeyValueStore(valuesCopy) });
    results.push({ error, keyValue, reopen, runAgain });
  }
  expect(results).not.toHaveLength(0);
  return results;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(SCENARIOS)('$name', ({ run, after }) => {
  it.each(WRITE_FAULTS)('loads the old or the new state after %s', async (fault) => {
    for (const { reopen } of await runWithEachFailure(run, fault)) {
      await (await reopen()).collectGarbage();
      expect([BEFORE, after]).toContainEqual(await getStrokeCounts(await reopen()));
    }
  });

  it('reports full storage exactly when nothing has changed', async () => {
    for (const { error, reopen } of await runWithEachFailure(run)) {
      expect([error?.message, await getStrokeCounts(await reopen())]).toEqual(
        error ? [expect.stringContaining('storage is full'), BEFORE] : [undefined, after],
      );
    }
  });
});

it('replaces a torn blob when the save is retried', async () => {
  const sheet = createDrawnSheet(11, 20, 'A');
  const addSheet = (library, projectId) => library.addSheets(projectId, [sheet]);
  for (const result of await runWithEachFailure(addSheet, 'a truncated value')) {
    result.keyValue.recover();
    await result.runAgain();
    expect(await getStrokeCounts(await result.reopen())).toEqual({ House: { Plan: 10, A: 11 } });
  }
});

it('never restores a project whose purge was interrupted', async () => {
  const fixturePromise = createLibraryFixture().then(async (fixture) => {
    await fixture.library.deleteProject(fixture.projectId);
    return fixture;
  });
  const purge = (library, projectId) => library.purgeProject(projectId);
  for (const { reopen } of await runWithEachFailure(purge, undefined, fixturePromise)) {
    const expected = [{}, { 'House (deleted)': { Plan: 10 } }];
    expect(expected).toContainEqual(await getStrokeCounts(await reopen()));
  }
});
