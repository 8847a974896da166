import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { COLORS } from '@/constants/theme';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';

interface ProgressDialogProps {
  title: string;
  detail?: string;
  /** 0..1, or null when unknown. */
  fraction: number | null;
  onCancel: () => void;
}

export function ProgressDialog(props: ProgressDialogProps): ReactElement {
  const { title, detail, fraction, onCancel } = props;
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={<Button variant="link" label="Cancel" onPress={onCancel} />}
    >
      {detail !== undefined && <AppText color="textMuted">{detail}</AppText>}
      <View style={styles.bar}>
        <ProgressBar
          color={COLORS.link}
          progress={fraction ?? 0}
          indeterminate={fraction === null}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2, overflow: 'hidden' } });
