import { createSheet } from '@/core/document/createSheet';
import { getNameFromFile, getNumberedName } from '@/core/document/defaultNames';
import { importImage } from '@/formats/images/importImage';
import type { PickedFile } from '@/services/pickers/Pickers';
import type { Sheet } from '@/types/document';

import type { SheetSourceContext } from './SheetSource';

const PROGRESS_TITLE = 'Importing image';

/** Returns a sheet that is not to scale, since an image has no physical size. */
export async function importImageSheet(
  { app, projectId, signal, showProgress }: SheetSourceContext,
  file: PickedFile,
  type: 'image' | 'photo',
): Promise<Sheet> {
  const { library, services, settingsStore } = app;
  const sheets = library.store.getState().sheets[projectId];
  // A photo's file name is a serial number.
  const name = type === 'photo' ? getNumberedName('Photo', sheets) : getNameFromFile(file.name);
  showProgress(PROGRESS_TITLE, null);
  const underlay = await importImage(
    { ...file, type, name },
    { ...services, library },
    { signal, onProgress: (fraction) => showProgress(PROGRESS_TITLE, fraction) },
  ).finally(() => services.incomingDocuments.discard(file));
  const units = settingsStore.getState().defaultUnits;
  return createSheet({ name, underlay, units, scaleRatio: null });
}
