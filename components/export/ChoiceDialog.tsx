import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { Button } from '@/components/ui/Button';

import { ChoiceRow } from './ChoiceRow';

export interface Choice {
  readonly label: string;
  readonly description?: string;
  readonly isChecked: boolean;
  /** Takes a whole row. Other choices are in two columns. */
  readonly isWide?: boolean;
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
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map(({ onSelect, isWide, ...choice }) => (
          <View key={choice.label} style={isWide ? styles.wide : styles.half}>
            <ChoiceRow
              {...choice}
              onPress={() => {
                onSelect();
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexBasis: '50%' },
  wide: { width: '100%' },
});
