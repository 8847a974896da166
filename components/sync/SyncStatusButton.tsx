import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { SYNC_STATUS_TEXT } from '@/hooks/sync/syncStatusText';
import { useExplainSyncStatus } from '@/hooks/sync/useExplainSyncStatus';
import type { SyncStatus } from '@/storage/sync/SyncState';

import { SyncLabel } from './SyncLabel';

interface SyncStatusButtonProps {
  status: SyncStatus;
  /** What has this status, for the accessibility label. */
  name: string;
  style?: StyleProp<ViewStyle>;
  /** Shown before the status. */
  children?: ReactNode;
}

export function SyncStatusButton({
  status,
  name,
  style,
  children,
}: SyncStatusButtonProps): ReactElement {
  const explainStatus = useExplainSyncStatus();
  return (
    <Touchable
      aria-label={`${name}: ${SYNC_STATUS_TEXT[status].label}`}
      style={[styles.button, style]}
      onPress={() => explainStatus(status)}
    >
      {children}
      <SyncLabel status={status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET_SIZE } });
