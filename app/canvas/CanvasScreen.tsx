import { useIsFocused } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CanvasWorkspace } from '@/components/canvas/CanvasWorkspace';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { COLORS } from '@/constants/theme';
import { createCanvasControls } from '@/hooks/canvas/CanvasControls';
import { CanvasSessionContext } from '@/hooks/canvas/CanvasSession';
import { useOpenSheet } from '@/hooks/canvas/useOpenSheet';
import type { RootStackParams } from '@/types/navigation';

export function CanvasScreen({ route }: StackScreenProps<RootStackParams, 'Canvas'>): ReactElement {
  const { projectId, sheetId } = route.params;
  const openSheet = useOpenSheet(projectId, sheetId);
  // Outlives the sheet, so that the next one opens with the same tool.
  const [controls] = useState(createCanvasControls);
  const [hasShownSheet, setHasShownSheet] = useState(false);
  const isFocused = useIsFocused();

  if (openSheet.status === 'ready') {
    if (!hasShownSheet) setHasShownSheet(true);
    return (
      <CanvasSessionContext value={openSheet.session}>
        {isFocused && <StatusBar style="dark" />}
        <CanvasWorkspace key={openSheet.session.editor.sheet.id} controls={controls} />
      </CanvasSessionContext>
    );
  }
  // Between two sheets, the dark screen below would flash.
  if (openSheet.status === 'loading' && hasShownSheet) {
    return (
      <ActivityIndicator
        aria-label="Opening sheet"
        color={COLORS.primary}
        style={styles.pasteboard}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      {openSheet.status === 'loading' ? (
        <ActivityIndicator
          aria-label="Opening sheet"
          size="large"
          color={COLORS.link}
          style={styles.spinner}
        />
      ) : (
        <EmptyState icon="file-alert-outline" title="Sheet unavailable" message={openSheet.message}>
          <Button label="Try again" onPress={openSheet.retry} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  pasteboard: { flex: 1, backgroundColor: COLORS.pasteboard },
});
