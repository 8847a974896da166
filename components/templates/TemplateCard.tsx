import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

/** Two cards fit a screen of 360 points. */
export const TEMPLATE_PREVIEW_SIZE = { width: 140, height: 140 };

interface TemplateCardProps {
  name: string;
  description: string;
  width: number;
  actions?: readonly MenuAction[];
  onPress: () => void;
  /** The preview. */
  children: ReactNode;
}

export function TemplateCard(props: TemplateCardProps): ReactElement {
  const { name, description, width, actions, onPress, children } = props;
  return (
    <View style={[styles.card, { width }]}>
      <Touchable aria-label={name} onPress={onPress} style={styles.body}>
        <View style={styles.preview}>{children}</View>
        <View style={actions && styles.labelsBesideMenu}>
          <AppText variant="compactLabel" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
        </View>
      </Touchable>
      {actions && (
        <View style={styles.menu}>
          <ActionMenu label={`Actions for ${name}`} actions={actions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.md, backgroundColor: COLORS.surface },
  body: { padding: SPACING.sm, gap: SPACING.sm },
  preview: { alignItems: 'center', borderRadius: RADIUS.sm, backgroundColor: COLORS.paper },
  labelsBesideMenu: { paddingRight: TOUCH_TARGET_SIZE - SPACING.md },
  menu: { position: 'absolute', right: 0, bottom: SPACING.xs },
});
