import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { UNDERLAY_LABELS } from '@/constants/underlayLabels';
import { getPaperName } from '@/core/document/papers';
import { formatScale } from '@/core/units/formatScale';
import { useSheetActions } from '@/hooks/sheets/useSheetActions';
import type { SheetSummary } from '@/types/document';
import { formatCount } from '@/utils/formatCount';

import { SheetThumbnail } from './SheetThumbnail';

function getSourceLabel({ underlay, paper }: SheetSummary): string {
  if (underlay) return UNDERLAY_LABELS[underlay.type];
  return paper ? getPaperName(paper) : 'Unbounded';
}

interface SheetRowProps {
  projectId: string;
  sheet: SheetSummary;
  thumbnailSize: number;
  index: number;
  isLast: boolean;
}

export const SheetRow = memo(function SheetRow(props: SheetRowProps): ReactElement {
  const { projectId, sheet, thumbnailSize, index, isLast } = props;
  const actions = useSheetActions(projectId);
  const menuActions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => actions.renameSheet(sheet) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.duplicateSheet(sheet) },
    { label: 'Export', icon: 'export-variant', onPress: () => actions.exportSheet(sheet) },
    {
      label: 'Save as template',
      icon: 'view-grid-plus-outline',
      onPress: () => actions.saveTemplate(sheet),
    },
    {
      label: 'Move earlier',
      icon: 'page-previous-outline',
      isDisabled: index === 0,
      onPress: () => actions.moveSheet(index, index - 1),
    },
    {
      label: 'Move later',
      icon: 'page-next-outline',
      isDisabled: isLast,
      onPress: () => actions.moveSheet(index, index + 1),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.deleteSheet(sheet),
    },
  ];
  return (
    <>
      <Touchable
        aria-label={`Open ${sheet.name}`}
        style={styles.body}
        onPress={() => actions.openSheet(sheet)}
      >
        <View style={{ width: thumbnailSize }}>
          <SheetThumbnail projectId={projectId} sheet={sheet} />
        </View>
        <View style={styles.labels}>
          <AppText variant="label" numberOfLines={2}>
            {sheet.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {getSourceLabel(sheet)} · {formatCount(sheet.layerCount, 'layer')}
          </AppText>
          <AppText variant="readout" numberOfLines={1} style={styles.scale}>
            {formatScale(sheet)}
          </AppText>
        </View>
      </Touchable>
      <View>
        <ActionMenu
          icon="dots-horizontal"
          label={`Actions for ${sheet.name}`}
          actions={menuActions}
        />
        <Sortable.Handle>
          <View role="img" aria-label={`Reorder ${sheet.name}`} style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="textMuted" />
          </View>
        </Sortable.Handle>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: SPACING.xs },
  scale: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.control,
  },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
