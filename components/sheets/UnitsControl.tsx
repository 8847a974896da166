import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { Units } from '@/types/units';

const SEGMENTS = (Object.keys(MM_PER_UNIT) as Units[]).map((units) => ({
  value: units,
  label: units,
}));

interface UnitsControlProps {
  label: string;
  value: Units;
  onChange: (units: Units) => void;
}

export function UnitsControl(props: UnitsControlProps): ReactElement {
  return <SegmentedControl segments={SEGMENTS} {...props} />;
}
