import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { Button } from '@/components/ui/Button';
import { getPaperLabel } from '@/core/document/papers';
import { formatScale } from '@/core/units/formatScale';

import { ChoiceRow } from './ChoiceRow';
import type { OptionDialogProps } from './OptionDialogProps';

export function SheetsDialog({ logic, onClose }: OptionDialogProps): ReactElement {
  const { sheets } = logic;
  const [sheetIds, setSheetIds] = useState(logic.selectedIds);
  const isAllSelected = sheetIds.length === sheets.length;
  const toggleSheet = (id: string): void =>
    setSheetIds(
      sheetIds.includes(id) ? sheetIds.filter((other) => other !== id) : [...sheetIds, id],
    );
  const applySelection = (): void => {
    logic.selectSheets(sheetIds);
    onClose();
  };

  return (
    <AppDialog
      title="Sheets"
      onDismiss={onClose}
      actions={
        <>
          <Button
            variant="link"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSheetIds(isAllSelected ? [] : sheets.map((sheet) => sheet.id))}
          />
          <Button
            variant="link"
            label="Done"
            isDisabled={sheetIds.length === 0}
            onPress={applySelection}
          />
        </>
      }
    >
      <View>
        {sheets.map((sheet) => (
          <ChoiceRow
            key={sheet.id}
            role="checkbox"
            label={sheet.name}
            description={`${getPaperLabel(sheet.paper)} · ${formatScale(sheet)}`}
            isChecked={sheetIds.includes(sheet.id)}
            onPress={() => toggleSheet(sheet.id)}
          />
        ))}
      </View>
    </AppDialog>
  );
}
