import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import type { Orientation } from '@/core/document/papers';

const SEGMENTS: readonly Segment<Orientation>[] = [
  { value: 'landscape', label: 'Landscape' },
  { value: 'portrait', label: 'Portrait' },
];

interface OrientationControlProps {
  value: Orientation;
  onChange: (orientation: Orientation) => void;
}

export function OrientationControl(props: OrientationControlProps): ReactElement {
  return <SegmentedControl label="Orientation" segments={SEGMENTS} {...props} />;
}
