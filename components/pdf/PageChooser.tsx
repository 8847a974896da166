import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { ScreenHeader } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { PdfFile } from '@/formats/pdfImport/openPdfFile';
import { usePdfImport } from '@/hooks/pdf/usePdfImport';
import { formatCount } from '@/utils/formatCount';

import { PageGrid } from './PageGrid';
import { ProjectChoiceRow } from './ProjectChoiceRow';

interface PageChooserProps {
  pdf: PdfFile;
  name: string;
  /** Undefined lets the user choose the project. */
  projectId: string | undefined;
}

export function PageChooser({ pdf, name, projectId }: PageChooserProps): ReactElement {
  const logic = usePdfImport(pdf, name, projectId ?? null);
  const { width, height } = useWindowDimensions();
  const itemStyle = width > height && styles.wideItem;
  const pageCount = logic.selectedPages.size;
  return (
    <>
      <ScreenHeader title={name}>
        {pdf.pages.length > 1 && (
          <Button
            variant="link"
            label={logic.isAllSelected ? 'Select none' : 'Select all'}
            onPress={logic.toggleAllPages}
          />
        )}
      </ScreenHeader>
      <PageGrid pdf={pdf} selectedPages={logic.selectedPages} onTogglePage={logic.togglePage} />
      <View style={[styles.footer, width > height && styles.wideFooter]}>
        {projectId === undefined && (
          <View style={itemStyle}>
            <ProjectChoiceRow projectId={logic.projectId} onChange={logic.setProjectId} />
          </View>
        )}
        <Button
          label={
            pageCount === 0 ? 'Choose pages to import' : `Import ${formatCount(pageCount, 'page')}`
          }
          isDisabled={pageCount === 0}
          onPress={logic.importPages}
          style={itemStyle}
        />
      </View>
      {logic.progress && (
        <ProgressDialog title="Importing PDF" {...logic.progress} onCancel={logic.cancelImport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  wideFooter: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xl },
  wideItem: { flex: 1, maxWidth: 380 },
});
