import { COLORS } from '@/constants/theme';
import type { Sheet } from '@/types/document';

/** On screen. A model's view has a white background, which would show as a box on tinted paper. */
export function getPaperColor({ underlay }: Sheet): string {
  return underlay?.type === 'model3d' ? COLORS.exportPaper : COLORS.paper;
}
