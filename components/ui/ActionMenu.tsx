import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Portal } from 'react-native-paper';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { GestureBarrier } from './GestureBarrier';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LockBadge } from './LockBadge';
import { Touchable } from './Touchable';

export interface MenuAction {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly isChecked?: boolean;
  readonly isLocked?: boolean;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
}

interface ActionMenuProps {
  label: string;
  icon?: IconName;
  actions: readonly MenuAction[];
}

/** An icon button that opens a menu. */
export function ActionMenu({
  label,
  icon = 'dots-vertical',
  actions,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // Paper's Menu animates closed when it mounts hidden, and that closes a menu opened meanwhile.
  return (
    <View>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <View style={styles.anchorArea}>
          <Portal>
            <GestureBarrier />
          </Portal>
          <Menu
            visible
            onDismiss={() => setIsOpen(false)}
            anchorPosition="bottom"
            contentStyle={styles.menu}
            anchor={<View style={styles.anchor} />}
          >
            {actions.map((action) => (
              <Touchable
                key={action.label}
                role="menuitem"
                aria-label={action.label}
                aria-checked={action.isChecked}
                disabled={action.isDisabled}
                style={styles.item}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              >
                <Icon
                  name={action.icon}
                  size={22}
                  color={action.isDestructive ? 'error' : 'textMuted'}
                />
                <AppText color={action.isDestructive ? 'error' : 'text'} style={styles.label}>
                  {action.label}
                </AppText>
                {action.isChecked && <Icon name="check" size={20} color="link" />}
                {action.isLocked && <LockBadge />}
              </Touchable>
            ))}
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchorArea: { position: 'absolute' },
  anchor: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  menu: { backgroundColor: COLORS.control, borderRadius: RADIUS.md },
  item: {
    minWidth: 210,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flexGrow: 1 },
});
