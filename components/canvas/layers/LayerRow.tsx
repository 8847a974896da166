import { useCallback, type ReactElement } from 'react';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { createLayerUpdate } from '@/core/document/operations';
import { useCanvasState, useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useLayerActions } from '@/hooks/canvas/useLayerActions';
import { renderElementsPreview, type PreviewOptions } from '@/rendering/previewImages';
import type { Layer } from '@/types/document';

import { LayerCard } from './LayerCard';
import { OpacitySlider } from './OpacitySlider';

const BLEND_LABELS = { normal: 'Normal', multiply: 'Multiply' } as const;

function ExistingLayerRow({ layer }: { layer: Layer }): ReactElement {
  const { id, elements, blend, opacity } = layer;
  const commands = useLayerActions();
  const isActive = useCanvasState((state) => state.activeLayerId === id);
  const index = useCanvasState(({ sheet }) => sheet.layers.findIndex((other) => other.id === id));
  const layerCount = useCanvasState(({ sheet }) => sheet.layers.length);
  const scale = useSheetScale();
  const renderThumbnail = useCallback(
    (options: PreviewOptions) => renderElementsPreview(elements, scale, options),
    [elements, scale],
  );

  const isMultiply = blend === 'multiply';
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => commands.renameLayer(layer) },
    {
      label: 'Multiply',
      icon: 'set-center',
      isChecked: isMultiply,
      onPress: () => commands.updateLayer(id, { blend: isMultiply ? 'normal' : 'multiply' }),
    },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => commands.duplicateLayer(layer) },
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: index === layerCount - 1,
      onPress: () => commands.moveLayer(id, index + 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: index === 0,
      onPress: () => commands.moveLayer(id, index - 1),
    },
    {
      label: 'Merge down',
      icon: 'arrow-collapse-down',
      isDisabled: index === 0,
      onPress: () => commands.mergeLayerDown(id),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      isDisabled: layerCount === 1,
      onPress: () => commands.deleteLayer(layer),
    },
  ];

  return (
    <LayerCard
      layer={layer}
      description={layer.visible ? `${BLEND_LABELS[blend]} · ${opacity}%` : 'Hidden'}
      isSelected={isActive}
      renderThumbnail={renderThumbnail}
      actions={actions}
      onSelect={() => commands.selectLayer(id)}
      onChange={(changes) => commands.updateLayer(id, changes)}
    >
      {isActive && (
        <OpacitySlider
          label="Layer opacity"
          value={opacity}
          createOperation={(value) => createLayerUpdate(layer, { opacity: value })}
        />
      )}
    </LayerCard>
  );
}

/** Renders nothing between the deletion of its layer and the sortable list's next update. */
export function LayerRow({ layerId }: { layerId: string }): ReactElement | null {
  const layer = useCanvasState(({ sheet }) => sheet.layers.find(({ id }) => id === layerId));
  return layer ? <ExistingLayerRow layer={layer} /> : null;
}
