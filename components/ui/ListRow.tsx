import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  isLocked?: boolean;
  /** Omits the divider below the row. */
  isLast?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { label, description, icon, value, isLocked, isLast, onPress, children } = props;
  const rowStyle = [styles.row, !isLast && styles.divided];
  const content = (
    <>
      {icon && <Icon name={icon} color="textMuted" />}
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {isLocked && <LockBadge />}
      {children}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={onPress} style={rowStyle}>
      {content}
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: COLORS.divider },
  labels: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
});
