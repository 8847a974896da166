import { importImageSheet } from './importImageSheet';
import type { SheetSource } from './SheetSource';

export const imageFileSource: SheetSource = {
  label: 'Image file',
  description: 'JPEG, PNG, WebP or HEIC',
  icon: 'file-image-outline',
  async start(context) {
    // The content decides whether a file is an image, so a wrong extension must not hide it.
    const file = await context.app.services.pickers.pickDocument(['*/*']);
    return file ? [await importImageSheet(context, file, 'image')] : [];
  },
};
