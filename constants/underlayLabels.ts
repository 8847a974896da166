import type { UnderlayType } from '@/types/document';

export const UNDERLAY_LABELS: Readonly<Record<UnderlayType, string>> = {
  image: 'Image',
  photo: 'Photo',
  pdfPage: 'PDF page',
  map: 'Map',
  model3d: '3D model',
  template: 'Template',
};
