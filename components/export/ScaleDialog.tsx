import type { ReactElement } from 'react';

import { getScalePresets } from '@/core/units/scalePresets';

import { ChoiceDialog, type Choice } from './ChoiceDialog';
import type { OptionDialogProps } from './OptionDialogProps';

export function ScaleDialog({ logic, onClose }: OptionDialogProps): ReactElement {
  const { pageOptions, page } = logic;
  const getSelection = (
    scaleRatio: number | null,
    isReducedToFit: boolean,
  ): Pick<Choice, 'isChecked' | 'onSelect'> => ({
    isChecked: pageOptions.isReducedToFit
      ? isReducedToFit
      : !isReducedToFit && pageOptions.scaleRatio === scaleRatio,
    onSelect: () => logic.changePageOptions({ scaleRatio, isReducedToFit }),
  });

  const choices: Choice[] = [
    {
      label: 'As drawn',
      description: 'Each sheet at its own scale',
      isWide: true,
      ...getSelection(null, false),
    },
    {
      label: 'Reduce to fit',
      description: 'The next standard scale that fits the paper',
      isWide: true,
      ...getSelection(null, true),
    },
    ...(page ? getScalePresets(page.source.units) : []).map(({ label, ratio }) => ({
      label,
      ...getSelection(ratio, false),
    })),
  ];
  return <ChoiceDialog title="Scale" choices={choices} onClose={onClose} />;
}
