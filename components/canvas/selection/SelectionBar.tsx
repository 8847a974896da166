import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorPanel } from '@/components/canvas/color/ColorPanel';
import { ToolOptions } from '@/components/canvas/tools/ToolOptions';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import type { FramedSelection, SelectionEditor } from '@/core/selection/SelectionEditor';
import { formatSheetSize } from '@/core/selection/selectionFrame';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useClipboard } from '@/hooks/selection/useClipboard';
import { useSelectionActions } from '@/hooks/selection/useSelectionActions';
import { formatCount } from '@/utils/formatCount';

import { MoveToLayerDialog } from './MoveToLayerDialog';

interface SelectionBarProps {
  selectionEditor: SelectionEditor;
  selection: FramedSelection;
  /** Takes the position of Recolor, which moves into the menu. */
  toolButton?: ReactNode;
}

function getSelectionName({ elements }: FramedSelection): string {
  const [first] = elements;
  const isSingleStencil = elements.length === 1 && first.kind === 'stencil';
  return isSingleStencil ? first.name : formatCount(elements.length, 'item');
}

/** What is selected and its real size, above seven buttons, which fit a 360-point phone. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { selectionEditor, selection, toolButton } = props;
  const { openPanel } = useCanvasControls();
  const scale = useSheetScale();
  const { duplicateSelection, deleteSelection, saveAsStencil } =
    useSelectionActions(selectionEditor);
  const { canPaste, copySelection, pasteClip } = useClipboard(selectionEditor);
  const [isChoosingLayer, setIsChoosingLayer] = useState(false);

  const recolor: MenuAction = {
    label: 'Recolor',
    icon: 'palette-outline',
    onPress: () => openPanel(<ColorPanel />),
  };
  const menuActions: MenuAction[] = [
    ...(toolButton ? [recolor] : []),
    { label: 'Copy', icon: 'content-copy', onPress: copySelection },
    { label: 'Paste', icon: 'content-paste', onPress: pasteClip, isDisabled: !canPaste },
    { label: 'Move to layer', icon: 'layers-outline', onPress: () => setIsChoosingLayer(true) },
    { label: 'Save as stencil', icon: 'shape-plus-outline', onPress: saveAsStencil },
    { label: 'Deselect', icon: 'selection-off', onPress: () => selectionEditor.select([]) },
  ];

  return (
    <ToolOptions>
      <View style={styles.bar}>
        <View style={styles.summary}>
          <AppText variant="caption" numberOfLines={1} style={styles.name}>
            {getSelectionName(selection)}
          </AppText>
          <AppText variant="readout" color="measurement" numberOfLines={1}>
            {formatSheetSize(selection.frame, scale)}
          </AppText>
        </View>
        <View style={styles.buttons}>
          {toolButton ?? <IconButton {...recolor} />}
          <IconButton
            icon="rotate-right"
            label="Rotate 90°"
            onPress={() => selectionEditor.rotate(Math.PI / 2)}
          />
          <IconButton
            icon="flip-horizontal"
            label="Flip horizontally"
            onPress={() => selectionEditor.flip('horizontal')}
          />
          <IconButton
            icon="flip-vertical"
            label="Flip vertically"
            onPress={() => selectionEditor.flip('vertical')}
          />
          <IconButton
            icon="plus-box-multiple-outline"
            label="Duplicate"
            onPress={duplicateSelection}
          />
          <IconButton icon="trash-can-outline" label="Delete" onPress={deleteSelection} />
          <ActionMenu icon="dots-horizontal" label="Selection actions" actions={menuActions} />
        </View>
      </View>
      {isChoosingLayer && (
        <MoveToLayerDialog
          currentLayerId={selection.layer.id}
          onChoose={(layerId) => selectionEditor.moveToLayer(layerId)}
          onChooseNew={() => selectionEditor.moveToNewLayer()}
          onClose={() => setIsChoosingLayer(false)}
        />
      )}
    </ToolOptions>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  summary: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
