import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { COLORS } from '@/constants/theme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow label={label} description={description}>
      <Switch aria-label={label} color={COLORS.link} value={value} onValueChange={onChange} />
    </ListRow>
  );
}
