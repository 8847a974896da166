import type { Services } from '@/services/Services';
import { createLibrary } from '@/storage/projects/createLibrary';
import { SIGNED_OUT_NAMESPACE } from '@/storage/projects/LibraryContext';

import { createElevation } from './createElevation';
import { createGardenPlan } from './createGardenPlan';
import { createHousePlan } from './createHousePlan';

const SAMPLE_PROJECTS = [
  { name: 'Barn conversion', sheetFactories: [createElevation] },
  { name: 'Mill Lane garden', sheetFactories: [createGardenPlan] },
  { name: 'Orchard House', sheetFactories: [createHousePlan, createGardenPlan, createElevation] },
];

/** Adds the samples that the signed-out library lacks. Call it before the app opens that library. */
export async function addSampleProjects(
  storage: Pick<Services, 'files' | 'hashing' | 'keyValue'>,
): Promise<void> {
  const library = await createLibrary({
    ...storage,
    namespace: SIGNED_OUT_NAMESPACE,
    getTier: () => 'pro',
  });
  const existingNames = Object.values(library.store.getState().projects).map(({ name }) => name);
  for (const { name, sheetFactories } of SAMPLE_PROJECTS) {
    if (existingNames.includes(name)) continue;
    const project = await library.createProject(name);
    await library.addSheets(
      project.id,
      sheetFactories.map((createSheet) => createSheet()),
    );
  }
}
