import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { ExportNotice } from '@/hooks/export/useExportLogic';

export function ExportNoticeCard({ message, isBlocking, actions }: ExportNotice): ReactElement {
  return (
    <View role={isBlocking ? 'alert' : 'status'} style={styles.card}>
      <View style={styles.message}>
        <Icon
          name={isBlocking ? 'alert-outline' : 'information-outline'}
          size={20}
          color={isBlocking ? 'warning' : 'link'}
        />
        <AppText variant="compactLabel" style={styles.text}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="link" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.md, backgroundColor: COLORS.surface },
  message: { padding: SPACING.md, flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, lineHeight: 20 },
  actions: {
    marginTop: -SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
