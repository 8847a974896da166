import type { StackScreenProps } from '@react-navigation/stack';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExportNoticeCard } from '@/components/export/ExportNoticeCard';
import { ExportOptions } from '@/components/export/ExportOptions';
import { ExportPreview } from '@/components/export/ExportPreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import { useExportLogic } from '@/hooks/export/useExportLogic';
import type { RootStackParams } from '@/types/navigation';

// The preview's height is fixed, so that the controls stay in position when the format changes.
const MIN_PREVIEW_HEIGHT = 236;
const CONTROLS_HEIGHT = 580;

type ExportScreenProps = StackScreenProps<RootStackParams, 'Export'>;

export function ExportScreen({ route, navigation }: ExportScreenProps): ReactElement {
  const logic = useExportLogic(route.params);
  const { format, notice, progress } = logic;
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const isTablet = useIsTablet();
  const scrollViewRef = useRef<ScrollView>(null);
  const noticeCard = notice && <ExportNoticeCard {...notice} />;
  const previewHeight = Math.max(MIN_PREVIEW_HEIGHT, height - CONTROLS_HEIGHT);
  // A new format or a notice can move options out of view. Only Android's scroll bar can persist.
  const flashScrollBar = (): void => scrollViewRef.current?.flashScrollIndicators();

  if (logic.sheets.length === 0) {
    return (
      <Screen>
        <ScreenHeader isModal title="Export" />
        <EmptyState
          icon="file-hidden"
          title="Nothing to export yet"
          message="Add a sheet to this project first."
        >
          <Button label="Back to project" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Export" />
      <View style={styles.body}>
        {isSideBySide && (
          <View style={styles.column}>
            <ExportPreview logic={logic} style={styles.sidePreview} />
            {noticeCard}
          </View>
        )}
        <View style={[styles.column, isSideBySide && styles.sideControls]}>
          <ScrollView
            ref={scrollViewRef}
            persistentScrollbar
            contentContainerStyle={styles.options}
            onLayout={flashScrollBar}
            onContentSizeChange={flashScrollBar}
          >
            {!isSideBySide && <ExportPreview logic={logic} style={{ height: previewHeight }} />}
            <ExportOptions logic={logic} hasTwoColumns={isTablet && !isSideBySide} />
          </ScrollView>
          {!isSideBySide && noticeCard}
          <Button
            icon="export-variant"
            label={`Share ${format.label}`}
            isDisabled={!logic.canShare}
            onPress={logic.share}
          />
        </View>
      </View>
      {progress !== null && (
        <ProgressDialog
          title={`Preparing the ${format.label}`}
          fraction={progress === 0 ? null : progress}
          onCancel={logic.cancelExport}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: SPACING.lg, paddingTop: 0, flexDirection: 'row', gap: SPACING.xl },
  sidePreview: { flex: 1 },
  column: { flex: 1, gap: SPACING.md },
  sideControls: { maxWidth: 380 },
  options: { gap: SPACING.md },
});
