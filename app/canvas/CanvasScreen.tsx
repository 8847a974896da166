import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';

import { CanvasWorkspace } from '@/components/canvas/CanvasWorkspace';
import { OpeningSheet } from '@/components/canvas/OpeningSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useApp } from '@/hooks/app/useApp';
import { createCanvasControls } from '@/hooks/canvas/CanvasControls';
import { CanvasSessionContext } from '@/hooks/canvas/CanvasSession';
import { useOpenSheet } from '@/hooks/canvas/useOpenSheet';
import type { RootStackParams } from '@/types/navigation';

export function CanvasScreen({ route }: StackScreenProps<RootStackParams, 'Canvas'>): ReactElement {
  const { projectId, sheetId } = route.params;
  const { feedback } = useApp();
  // Outlives the sheet, so that the next one opens with the same tool.
  const [controls] = useState(() => createCanvasControls(feedback));
  const openSheet = useOpenSheet(projectId, sheetId, controls);

  if (openSheet.status === 'loading') return <OpeningSheet />;
  if (openSheet.status === 'error') {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState icon="file-alert-outline" title="Sheet unavailable" message={openSheet.message}>
          <Button label="Try again" onPress={openSheet.retry} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CanvasSessionContext value={openSheet.session}>
      <CanvasWorkspace key={openSheet.session.editor.sheet.id} controls={controls} />
    </CanvasSessionContext>
  );
}
