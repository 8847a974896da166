import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { ExportLogic } from '@/hooks/export/useExportLogic';

import { PageImage, PreviewSpinner } from './PageImage';
import { PreviewMessage } from './PreviewMessage';

function PreviewContent({ logic }: { logic: ExportLogic }): ReactElement {
  const { page, loadError, selectedIds } = logic;
  if (loadError !== null) {
    return (
      <PreviewMessage icon="alert-circle-outline" title="A sheet didn't open" message={loadError}>
        <Button variant="link" label="Try again" onPress={logic.reloadSheets} />
      </PreviewMessage>
    );
  }
  if (logic.pageCount === 0) {
    return (
      <PreviewMessage
        icon="draw"
        title="No marked pages"
        message="None of these sheets has visible markup yet."
      >
        <Button
          variant="link"
          label="Include all pages"
          onPress={() => logic.setIsMarkedOnly(false)}
        />
      </PreviewMessage>
    );
  }
  switch (page?.status) {
    case undefined:
      return <PreviewSpinner />;
    case 'ready':
      return (
        <PageImage
          sheetName={page.source.name}
          preview={logic.preview}
          onRetry={logic.retryPreview}
        />
      );
    case 'overflow':
      return (
        <PreviewMessage
          icon="arrow-expand-all"
          title="Too large for this paper"
          message="Choose a larger paper or a smaller scale. Dimensions keep their real lengths."
        />
      );
    case 'empty':
      return (
        <PreviewMessage
          icon="file-hidden"
          title="This sheet is empty"
          message={
            selectedIds.length > 1
              ? 'It has no paper and nothing visible, so it is left out.'
              : 'Draw something, or show a hidden layer.'
          }
        />
      );
  }
}

interface ExportPreviewProps {
  logic: ExportLogic;
  style: StyleProp<ViewStyle>;
}

export function ExportPreview({ logic, style }: ExportPreviewProps): ReactElement {
  const { page, pageIndex, pageCount = 0, showPage } = logic;
  return (
    <View style={[styles.panel, style]}>
      <View style={styles.page}>
        <PreviewContent logic={logic} />
      </View>
      {page && pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous sheet"
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.pageLabel}>
            {`${pageIndex + 1} of ${pageCount} · ${page.source.name}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next sheet"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.md, backgroundColor: COLORS.inset },
  page: { flex: 1, padding: SPACING.lg },
  pager: { marginTop: -SPACING.lg, flexDirection: 'row', alignItems: 'center' },
  pageLabel: { flex: 1, textAlign: 'center' },
});
