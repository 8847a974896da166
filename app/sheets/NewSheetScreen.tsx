import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetSourceCard } from '@/components/sheets/SheetSourceCard';
import { FormScrollView, FormSection } from '@/components/ui/FormScrollView';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { SHEET_SOURCES } from '@/hooks/sheets/sources/sheetSources';
import { useNewSheetLogic } from '@/hooks/sheets/useNewSheetLogic';
import type { RootStackParams } from '@/types/navigation';

export function NewSheetScreen({
  route,
}: StackScreenProps<RootStackParams, 'NewSheet'>): ReactElement {
  const { progress, isLocked, startSource, cancelSource } = useNewSheetLogic(
    route.params.projectId,
  );
  return (
    <Screen>
      <ScreenHeader isModal title="New sheet" />
      <FormScrollView isWide>
        <FormSection title="Start from">
          <View style={styles.grid}>
            {SHEET_SOURCES.map((source) => (
              <SheetSourceCard
                key={source.label}
                source={source}
                isLocked={isLocked(source)}
                onPress={() => startSource(source)}
              />
            ))}
          </View>
        </FormSection>
      </FormScrollView>
      {progress && <ProgressDialog {...progress} onCancel={cancelSource} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
