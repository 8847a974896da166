import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { useSheetPager } from '@/hooks/canvas/useSheetPager';

/** Previous and next sheet. The arrows point up and down, so neither looks like Back. */
export function SheetPager(): ReactElement | null {
  const { sheetNumber, sheetCount, showSheet } = useSheetPager();
  if (sheetCount < 2) return null;
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous sheet"
        isDisabled={sheetNumber <= 1}
        onPress={() => showSheet(sheetNumber - 1)}
      />
      <AppText
        aria-label={`Sheet ${sheetNumber} of ${sheetCount}`}
        variant="caption"
        maxFontSizeMultiplier={1}
        style={[styles.position, sheetCount > 99 && styles.small]}
      >
        {`${sheetNumber}/${sheetCount}`}
      </AppText>
      <IconButton
        icon="chevron-down"
        label="Next sheet"
        isDisabled={sheetNumber >= sheetCount}
        onPress={() => showSheet(sheetNumber + 1)}
      />
    </>
  );
}

/** The pager in a bar of its own, where the top bar has no room for it. */
export function PagerBar({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { sheetCount } = useSheetPager();
  if (sheetCount < 2) return null;
  return (
    <FloatingBar style={style}>
      <SheetPager />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  position: { fontVariant: ['tabular-nums'] },
  small: { fontSize: 10 },
});
