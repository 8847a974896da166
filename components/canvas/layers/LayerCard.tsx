import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { PreviewImage } from '@/components/canvas/PreviewImage';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { PreviewOptions } from '@/rendering/previewImages';
import type { LayerProperties } from '@/types/document';

const GRIP_WIDTH = 22;

interface LayerCardProps {
  layer: Pick<LayerProperties, 'name' | 'visible' | 'locked'>;
  description: string;
  renderThumbnail: (options: PreviewOptions) => Promise<string | null>;
  actions: readonly MenuAction[];
  onChange: (changes: { visible: boolean } | { locked: boolean }) => void;
  /** Makes the row selectable and draggable. The underlay is neither. */
  onSelect?: () => void;
  isSelected?: boolean;
  /** The row can never be unlocked. */
  isFixed?: boolean;
  /** Shown below the row. */
  children?: ReactNode;
}

/** The row that layers and the underlay share. */
export function LayerCard(props: LayerCardProps): ReactElement {
  const { description, isSelected, renderThumbnail, actions, onSelect, onChange, children } = props;
  const { name, visible, locked } = props.layer;
  const thumbnail = (
    <View style={!visible && styles.dimmed}>
      <PreviewImage width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE} render={renderThumbnail} />
    </View>
  );
  const labels = (
    <>
      <AppText variant="compactLabel" color={visible ? 'text' : 'textMuted'} numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {description}
      </AppText>
    </>
  );
  return (
    <View role="listitem" style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.row}>
        {onSelect ? (
          <>
            <Sortable.Handle>
              <Sortable.Touchable
                aria-label={`Reorder ${name}`}
                onTap={onSelect}
                style={styles.row}
              >
                <Icon name="drag-vertical" size={GRIP_WIDTH} color="textMuted" />
                {thumbnail}
              </Sortable.Touchable>
            </Sortable.Handle>
            <Touchable
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={onSelect}
              style={styles.labels}
            >
              {labels}
            </Touchable>
          </>
        ) : (
          <>
            <View style={styles.indented}>{thumbnail}</View>
            <View style={styles.labels}>{labels}</View>
          </>
        )}
        <IconButton
          icon={locked ? 'lock' : 'lock-open-variant-outline'}
          color={locked ? 'text' : 'textMuted'}
          label={`${locked ? 'Unlock' : 'Lock'} ${name}`}
          isDisabled={props.isFixed}
          onPress={() => onChange({ locked: !locked })}
        />
        <IconButton
          icon={visible ? 'eye-outline' : 'eye-off-outline'}
          color={visible ? 'text' : 'textMuted'}
          label={`${visible ? 'Hide' : 'Show'} ${name}`}
          onPress={() => onChange({ visible: !visible })}
        />
        <ActionMenu label={`Actions for ${name}`} actions={actions} />
      </View>
      {!!children && <View style={[styles.indented, styles.details]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 5,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.link, backgroundColor: COLORS.selection },
  row: { flexDirection: 'row', alignItems: 'center' },
  indented: { paddingLeft: GRIP_WIDTH },
  dimmed: { opacity: 0.45 },
  labels: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.sm,
    justifyContent: 'center',
  },
  details: { paddingRight: SPACING.md, marginBottom: -SPACING.xs },
});
