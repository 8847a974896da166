import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { Button } from '@/components/ui/Button';

import { ChoiceRow } from './ChoiceRow';

export interface Choice {
  readonly label: string;
  readonly description?: string;
  readonly isChecked: boolean;
  readonly onSelect: () => void;
}

interface ChoiceDialogProps {
  title: string;
  choices: readonly Choice[];
  onClose: () => void;
  /** Shown above the choices. */
  children?: ReactNode;
}

/** Closes when a choice is made. */
export function ChoiceDialog(props: ChoiceDialogProps): ReactElement {
  const { title, choices, onClose, children } = props;
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<Button variant="link" label="Done" onPress={onClose} />}
    >
      {children}
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ onSelect, ...choice }) => (
          <ChoiceRow
            key={choice.label}
            {...choice}
            onPress={() => {
              onSelect();
              onClose();
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}
