import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING, type COLORS } from '@/constants/theme';
import { SYNC_STATUS_TEXT } from '@/hooks/sync/syncStatusText';
import type { SyncStatus } from '@/storage/sync/SyncState';

const APPEARANCES: Record<SyncStatus, { icon: IconName; color: keyof typeof COLORS }> = {
  local: { icon: 'cloud-off-outline', color: 'textMuted' },
  waiting: { icon: 'cloud-off-outline', color: 'warning' },
  syncing: { icon: 'cloud-sync-outline', color: 'link' },
  downloading: { icon: 'cloud-download-outline', color: 'link' },
  synced: { icon: 'cloud-check-outline', color: 'measurement' },
  conflict: { icon: 'call-split', color: 'warning' },
  projectLimit: { icon: 'cloud-lock-outline', color: 'warning' },
  folderTier: { icon: 'cloud-lock-outline', color: 'warning' },
  storageLimit: { icon: 'cloud-alert-outline', color: 'warning' },
  newerVersion: { icon: 'cloud-alert-outline', color: 'warning' },
  invalid: { icon: 'cloud-alert-outline', color: 'error' },
};

export function SyncLabel({ status }: { status: SyncStatus }): ReactElement {
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
        {SYNC_STATUS_TEXT[status].label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
