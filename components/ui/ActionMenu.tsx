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

function MenuItem({ action, onClose }: { action: MenuAction; onClose: () => void }): ReactElement {
  const { label, icon, isChecked, isLocked, isDisabled, isDestructive } = action;
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={styles.item}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    >
      <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textMuted'} />
      <AppText color={isDestructive ? 'error' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {isChecked && <Icon name="check" size={20} color="link" />}
      {isLocked && <LockBadge />}
    </Touchable>
  );
}

interface ActionMenuProps {
  label: string;
  icon?: IconName;
  /** A function is called only while the menu is open. */
  actions: readonly MenuAction[] | (() => readonly MenuAction[]);
}

/** An icon button that opens a menu. */
export function ActionMenu({
  label,
  icon = 'dots-vertical',
  actions,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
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
            onDismiss={closeMenu}
            anchorPosition="bottom"
            contentStyle={styles.menu}
            anchor={<View style={styles.anchor} />}
          >
            {(typeof actions === 'function' ? actions() : actions).map((action) => (
              <MenuItem key={action.label} action={action} onClose={closeMenu} />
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
