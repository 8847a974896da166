import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { getPaperLabel } from '@/core/document/papers';
import { formatRatio } from '@/core/units/formatScale';
import { EXPORT_FORMATS } from '@/formats/export/exportFormats';
import type { ExportLogic } from '@/hooks/export/useExportLogic';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import { PaperDialog } from './PaperDialog';
import { ResolutionDialog } from './ResolutionDialog';
import { ScaleDialog } from './ScaleDialog';
import { SheetsDialog } from './SheetsDialog';

const DIALOGS = {
  sheets: SheetsDialog,
  paper: PaperDialog,
  scale: ScaleDialog,
  resolution: ResolutionDialog,
};

function describeSheets({ sheets, selectedIds }: ExportLogic): string | undefined {
  if (selectedIds.length === 1) return sheets.find(({ id }) => id === selectedIds[0])?.name;
  const isAllSelected = selectedIds.length === sheets.length;
  return isAllSelected ? `All ${sheets.length}` : `${selectedIds.length} of ${sheets.length}`;
}

function describePaper({ page, pageOptions }: ExportLogic): string {
  const paper = page?.status === 'ready' ? page.paper : (pageOptions.paper ?? page?.source.paper);
  return paper ? getPaperLabel(paper) : 'Automatic';
}

function describeScale({ page, pageOptions }: ExportLogic): string | undefined {
  if (!page) return undefined;
  const { scaleRatio, units } = page.source;
  if (scaleRatio === null) return 'Not to scale';
  return page.status === 'ready' && page.printedRatio !== null
    ? `${formatRatio(page.printedRatio, units)}, true to size`
    : formatRatio(pageOptions.scaleRatio ?? scaleRatio, units);
}

function describeUnits({ page }: ExportLogic): { value?: string; description?: string } {
  if (!page) return {};
  return page.source.scaleRatio === null
    ? { value: 'None', description: 'Set a scale on the sheet for real units.' }
    : { value: `Real size, in ${page.source.units}` };
}

interface ExportOptionsProps {
  logic: ExportLogic;
  /** Puts the page's switches beside the other rows. */
  hasTwoColumns: boolean;
}

export function ExportOptions({ logic, hasTwoColumns }: ExportOptionsProps): ReactElement {
  const { format, pageOptions, changePageOptions } = logic;
  const { isLocked } = useFeatureGate();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = dialogName && DIALOGS[dialogName];
  const columnStyle = hasTwoColumns && styles.column;
  const hasScaledSheet = logic.sheets.some(
    ({ id, scaleRatio }) => scaleRatio !== null && logic.selectedIds.includes(id),
  );

  return (
    <View>
      <SegmentedControl
        label="Format"
        segments={EXPORT_FORMATS.map((value) => ({
          value,
          label: value.label,
          isLocked: isLocked(value.feature),
        }))}
        value={format}
        onChange={logic.selectFormat}
      />
      <View style={hasTwoColumns && styles.columns}>
        <View style={columnStyle}>
          <ListRow
            label="Sheets"
            value={describeSheets(logic)}
            onPress={() => setDialogName('sheets')}
          />
          {logic.canFilterMarked && (
            <SwitchRow
              label="Only marked pages"
              description={
                logic.markedCount === undefined
                  ? 'Counting…'
                  : `${logic.markedCount} of ${logic.selectedIds.length} marked`
              }
              value={logic.isMarkedOnly}
              onChange={logic.setIsMarkedOnly}
            />
          )}
          {format.isModelSpace ? (
            <ListRow label="Units" {...describeUnits(logic)} />
          ) : (
            <>
              <ListRow
                label="Paper"
                value={describePaper(logic)}
                onPress={() => setDialogName('paper')}
              />
              <ListRow
                label="Scale"
                value={hasScaledSheet ? describeScale(logic) : 'Not to scale'}
                onPress={hasScaledSheet ? () => setDialogName('scale') : undefined}
              />
              {format.raster && (
                <ListRow
                  label="Resolution"
                  value={`${logic.dpi} dpi`}
                  onPress={() => setDialogName('resolution')}
                />
              )}
            </>
          )}
        </View>
        {!format.isModelSpace && (
          <View style={columnStyle}>
            <SwitchRow
              label="Title block"
              value={pageOptions.hasTitleBlock}
              onChange={(hasTitleBlock) => changePageOptions({ hasTitleBlock })}
            />
            {hasScaledSheet && (
              <SwitchRow
                label="Scale bar"
                value={pageOptions.hasScaleBar}
                onChange={(hasScaleBar) => changePageOptions({ hasScaleBar })}
              />
            )}
            {format.raster?.hasAlpha && (
              <SwitchRow
                label="Transparent background"
                value={logic.isTransparent}
                onChange={logic.setIsTransparent}
              />
            )}
          </View>
        )}
      </View>
      {Dialog && <Dialog logic={logic} onClose={() => setDialogName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  column: { flex: 1 },
});
