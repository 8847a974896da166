import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** An element is a custom icon of 24 points. */
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  color?: keyof typeof COLORS;
  isSelected?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, isSelected, isLocked, isDisabled } = props;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      {isLocked && <LockBadge style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: COLORS.primary },
  badge: { position: 'absolute', top: 1, right: 1 },
});
