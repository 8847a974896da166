import { requirePermission } from '@/hooks/app/requirePermission';

import { importImageSheet } from './importImageSheet';
import type { SheetSource } from './SheetSource';

export const cameraSource: SheetSource = {
  label: 'Camera',
  description: 'Photograph a site or a printed plan',
  icon: 'camera-outline',
  async start(context) {
    if (!(await requirePermission(context.app, 'camera'))) return [];
    const file = await context.app.services.pickers.takePhoto();
    return file ? [await importImageSheet(context, file, 'photo')] : [];
  },
};
