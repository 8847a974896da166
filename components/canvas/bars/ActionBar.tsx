import type { ReactElement } from 'react';

import { LayersPanel } from '@/components/canvas/layers/LayersPanel';
import { MoreMenu } from '@/components/canvas/menu/MoreMenu';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useCanvasControls, useIsPanelOpen } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';

import { RedoButton, UndoButton } from './HistoryButtons';
import { ViewButtons } from './ViewButtons';

export function ActionBar({ hasViewButtons }: { hasViewButtons: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { projectId, editor } = useCanvasSession();
  const { togglePanel } = useCanvasControls();
  const areLayersOpen = useIsPanelOpen(LayersPanel);
  return (
    <FloatingBar>
      <UndoButton />
      <RedoButton />
      {hasViewButtons && <ViewButtons />}
      <IconButton
        icon="layers-outline"
        label="Layers"
        isSelected={areLayersOpen}
        onPress={() => togglePanel(<LayersPanel />)}
      />
      <IconButton
        icon="export-variant"
        label="Export"
        onPress={() => navigation.navigate('Export', { projectId, sheetId: editor.sheet.id })}
      />
      <MoreMenu />
    </FloatingBar>
  );
}
