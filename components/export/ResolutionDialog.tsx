import type { ReactElement } from 'react';

import { getPixelSize } from '@/core/export/resolution';

import { ChoiceDialog } from './ChoiceDialog';
import type { OptionDialogProps } from './OptionDialogProps';

const RESOLUTIONS = [
  { dpi: 72, purpose: 'Messages' },
  { dpi: 150, purpose: 'Screens' },
  { dpi: 300, purpose: 'Print' },
  { dpi: 600, purpose: 'Fine print' },
];

export function ResolutionDialog({ logic, onClose }: OptionDialogProps): ReactElement {
  const { page } = logic;
  const choices = RESOLUTIONS.map(({ dpi, purpose }) => {
    const size = page?.status === 'ready' ? getPixelSize(page.paper, dpi) : null;
    return {
      label: `${dpi} dpi`,
      description: size ? `${purpose} · ${size.width} × ${size.height} px` : purpose,
      isWide: true,
      isChecked: dpi === logic.dpi,
      onSelect: () => logic.setDpi(dpi),
    };
  });
  return <ChoiceDialog title="Resolution" choices={choices} onClose={onClose} />;
}
