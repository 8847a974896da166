import { useCallback, type ReactElement } from 'react';

import { underlayTool } from '@/components/canvas/tools/UnderlayTool';
import { useSelectTool } from '@/components/canvas/tools/useSelectTool';
import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { UNDERLAY_LABELS } from '@/constants/underlayLabels';
import { createSheetUpdate } from '@/core/document/operations';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useUpdateUnderlay } from '@/hooks/canvas/useUpdateUnderlay';
import { renderUnderlayPreview, type PreviewOptions } from '@/rendering/previewImages';
import type { Underlay } from '@/types/document';

import { LayerCard } from './LayerCard';
import { OpacitySlider } from './OpacitySlider';

export function UnderlayRow({ underlay }: { underlay: Underlay }): ReactElement {
  const app = useApp();
  const { editor } = useCanvasSession();
  const { openPanel, closePanel } = useCanvasControls();
  const selectTool = useSelectTool();
  const updateUnderlay = useUpdateUnderlay();
  const renderThumbnail = useCallback(
    (options: PreviewOptions) =>
      renderUnderlayPreview(underlay, app.getUnderlaySource(underlay), options),
    [app, underlay],
  );

  function adjustPosition(): void {
    if (underlay.locked || !underlay.visible) updateUnderlay({ locked: false, visible: true });
    selectTool(underlayTool);
    closePanel();
  }

  // A PDF page is the paper, so it stays fixed.
  const isFixed = underlay.type === 'pdfPage';
  const actions: MenuAction[] = [
    {
      label: underlayTool.label,
      icon: underlayTool.icon,
      isDisabled: isFixed,
      onPress: adjustPosition,
    },
    { label: 'Set scale', icon: 'ruler', onPress: () => openPanel(<ScalePanel />) },
  ];

  return (
    <LayerCard
      layer={underlay}
      description={UNDERLAY_LABELS[underlay.type] + (underlay.visible ? '' : ' · Hidden')}
      renderThumbnail={renderThumbnail}
      actions={actions}
      isFixed={isFixed}
      onChange={updateUnderlay}
    >
      {underlay.visible && (
        <OpacitySlider
          label="Underlay opacity"
          value={underlay.opacity}
          createOperation={(opacity) =>
            createSheetUpdate(editor.sheet, { underlay: { ...underlay, opacity } })
          }
        />
      )}
    </LayerCard>
  );
}
