import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormSection } from '@/components/ui/FormScrollView';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { formatUpdatedDate } from '@/core/document/projectList';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { summarizeStatuses, SYNC_STATUS_TEXT, UPGRADE_REASONS } from '@/hooks/sync/syncStatusText';
import { useSyncState } from '@/hooks/sync/useSyncState';

import { SyncLabel } from './SyncLabel';

export function SyncSection(): ReactElement {
  const { user, sync } = useApp();
  const navigation = useAppNavigation();
  const { statuses, failure, completedAt } = useSyncState((state) => state);
  const [isRequested, setIsRequested] = useState(false);
  // Until the server has answered, other devices may have changes that this one lacks.
  const connectionStatus =
    failure !== null ? 'waiting' : completedAt === null ? 'syncing' : 'synced';
  const status = user ? summarizeStatuses([connectionStatus, ...Object.values(statuses)]) : 'local';
  const upgradeReason = UPGRADE_REASONS[status];

  async function syncNow(): Promise<void> {
    setIsRequested(true);
    await sync.syncNow();
    setIsRequested(false);
  }

  return (
    <FormSection title="Sync">
      <View style={styles.card}>
        <View aria-live="polite" style={styles.labels}>
          <SyncLabel status={status} />
          <AppText variant="caption" style={styles.text}>
            {status === 'waiting' && failure !== null
              ? failure
              : SYNC_STATUS_TEXT[status].explanation}
          </AppText>
          {completedAt !== null && (
            <AppText variant="caption" color="textMuted">
              Last sync: {formatUpdatedDate(completedAt)}
            </AppText>
          )}
        </View>
        {user && (
          <View style={styles.actions}>
            {upgradeReason !== undefined && (
              <Button
                label="Upgrade"
                onPress={() => navigation.navigate('Upgrade', { reason: upgradeReason })}
              />
            )}
            <Button variant="secondary" label="Sync now" isBusy={isRequested} onPress={syncNow} />
          </View>
        )}
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  labels: { gap: SPACING.sm },
  actions: { gap: SPACING.sm },
  text: { lineHeight: 18 },
});
