import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Menu, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';

import { AppText } from './AppText';
import { GestureBarrier } from './GestureBarrier';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LockBadge } from './LockBadge';
import { Touchable } from './Touchable';

const COLUMN_WIDTH = 236;
/** The most items that fit one column on a phone on its side. */
const MAX_SHORT_ITEM_COUNT = 4;
const TOP_BAR_HEIGHT = 64;

export interface MenuAction {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly isChecked?: boolean;
  readonly isLocked?: boolean;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
}

interface MenuItemProps {
  action: MenuAction;
  width?: number;
  onClose: () => void;
}

function MenuItem({ action, width, onClose }: MenuItemProps): ReactElement {
  const { label, icon, isChecked, isLocked, isDisabled, isDestructive } = action;
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={[styles.item, { width }]}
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

/** Opens below its button. One that is too tall for the screen opens at the top, in two columns. */
function OpenMenu(props: { actions: readonly MenuAction[]; onClose: () => void }): ReactElement {
  const { actions, onClose } = props;
  const { width } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const hasColumns = useIsShortScreen() && actions.length > MAX_SHORT_ITEM_COUNT;
  const corner = { x: width - right - SPACING.md, y: top + TOP_BAR_HEIGHT };
  return (
    <View style={styles.anchorArea}>
      <Portal>
        <GestureBarrier />
      </Portal>
      <Menu
        visible
        onDismiss={onClose}
        contentStyle={styles.menu}
        anchor={hasColumns ? corner : <View style={styles.anchor} />}
      >
        <View style={hasColumns && styles.columns}>
          {actions.map((action) => (
            <MenuItem
              key={action.label}
              action={action}
              width={hasColumns ? COLUMN_WIDTH : undefined}
              onClose={onClose}
            />
          ))}
        </View>
      </Menu>
    </View>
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
        <OpenMenu
          actions={typeof actions === 'function' ? actions() : actions}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper's `anchorPosition="bottom"` puts a menu off the screen when its button is at mid-height.
  anchorArea: { position: 'absolute', top: TOUCH_TARGET_SIZE },
  anchor: { width: TOUCH_TARGET_SIZE, height: 1 },
  columns: { width: 2 * COLUMN_WIDTH, flexDirection: 'row', flexWrap: 'wrap' },
  menu: { backgroundColor: COLORS.control, borderRadius: RADIUS.md },
  item: {
    minWidth: 210,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
