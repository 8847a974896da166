import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { MAX_SWATCH_COUNT } from '@/core/records/paletteRecord';
import { useInkColor } from '@/hooks/canvas/useInkColor';
import { usePalettes } from '@/hooks/palettes/usePalettes';

import { ColorStripRow } from './ColorStripRow';
import { SwatchGrid } from './SwatchGrid';
import { SwatchSources } from './SwatchSources';

export function PalettesTab(): ReactElement {
  const logic = usePalettes();
  const { palette, isBuiltIn } = logic;
  const { color, selectColor } = useInkColor();
  const [editedId, setEditedId] = useState<string | null>(null);
  const isAdding = editedId === palette.id;
  const actions: MenuAction[] = [
    { label: 'Duplicate', icon: 'content-copy', onPress: logic.duplicatePalette },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      isDisabled: isBuiltIn,
      onPress: logic.renamePalette,
    },
    {
      label: 'Remove selected swatch',
      icon: 'minus-circle-outline',
      isDisabled: isBuiltIn || !palette.colors.includes(color),
      onPress: () => logic.removeColor(color),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      isDisabled: isBuiltIn,
      onPress: logic.deletePalette,
    },
  ];

  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="label" numberOfLines={1}>
            {palette.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {isBuiltIn
              ? 'Built in. Duplicate it to edit.'
              : `${palette.colors.length} of ${MAX_SWATCH_COUNT} swatches`}
          </AppText>
        </View>
        {!isBuiltIn && (
          <IconButton
            icon={isAdding ? 'check' : 'plus'}
            label={isAdding ? 'Finish adding' : 'Add swatches'}
            isSelected={isAdding}
            onPress={() => setEditedId(isAdding ? null : palette.id)}
          />
        )}
        <ActionMenu label="Palette actions" actions={actions} />
      </View>
      <SwatchGrid
        label={palette.name}
        swatches={palette.colors.map((swatch) => ({ color: swatch, name: swatch.toUpperCase() }))}
        value={color}
        onChange={selectColor}
      />
      {isAdding ? (
        <SwatchSources onAdd={logic.addColors} />
      ) : (
        <View>
          {logic.palettes
            .filter((other) => other !== palette)
            .map((other) => (
              <ColorStripRow
                key={other.id}
                label={other.name}
                colors={other.colors}
                onPress={() => logic.selectPalette(other)}
              />
            ))}
          <Button
            variant="secondary"
            icon="plus"
            label="New palette"
            onPress={() => logic.createPalette(setEditedId)}
            style={styles.newButton}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  newButton: { marginTop: SPACING.sm },
});
