import { useState, type ReactElement } from 'react';

import { OrientationControl } from '@/components/sheets/OrientationControl';
import {
  createPaper,
  findPaperSize,
  getOrientation,
  PAPER_SIZES,
  type Orientation,
  type PaperSize,
} from '@/core/document/papers';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { Paper } from '@/types/document';

import { ChoiceDialog, type Choice } from './ChoiceDialog';
import type { OptionDialogProps } from './OptionDialogProps';

function describeSize({ series, shortSideMm, longSideMm }: PaperSize): string {
  const units = series === 'iso' ? 'mm' : 'in';
  const sides = [shortSideMm, longSideMm].map((side) =>
    Number((side / MM_PER_UNIT[units]).toFixed(1)),
  );
  return `${sides.join(' × ')} ${units}`;
}

export function PaperDialog({ logic, onClose }: OptionDialogProps): ReactElement {
  const { paper } = logic.pageOptions;
  const chosenSize = paper && findPaperSize(paper);
  const [orientation, setOrientation] = useState(paper ? getOrientation(paper) : 'landscape');
  const selectPaper = (selectedPaper: Paper | null): void =>
    logic.changePageOptions({ paper: selectedPaper, isReducedToFit: false });
  const selectOrientation = (selectedOrientation: Orientation): void => {
    setOrientation(selectedOrientation);
    if (chosenSize) selectPaper(createPaper(chosenSize, selectedOrientation));
  };

  const choices: Choice[] = [
    {
      label: 'Automatic',
      description: "The sheet's own paper, or cropped to the drawing",
      isWide: true,
      isChecked: paper === null,
      onSelect: () => selectPaper(null),
    },
    ...PAPER_SIZES.map((size) => ({
      label: size.name,
      description: describeSize(size),
      isChecked: size === chosenSize,
      onSelect: () => selectPaper(createPaper(size, orientation)),
    })),
  ];
  return (
    <ChoiceDialog title="Paper" choices={choices} onClose={onClose}>
      <OrientationControl value={orientation} onChange={selectOrientation} />
    </ChoiceDialog>
  );
}
