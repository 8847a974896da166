import { requirePermission } from '@/hooks/app/requirePermission';

import { importImageSheet } from './importImageSheet';
import type { SheetSource } from './SheetSource';

export const photoLibrarySource: SheetSource = {
  label: 'Photo library',
  description: 'Draw over one of your photos',
  icon: 'image-multiple-outline',
  async start(context) {
    if (!(await requirePermission(context.app, 'photos'))) return [];
    const file = await context.app.services.pickers.pickPhoto();
    return file ? [await importImageSheet(context, file, 'photo')] : [];
  },
};
