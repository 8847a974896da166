import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { PdfFile } from '@/formats/pdfImport/openPdfFile';

import { PageCard } from './PageCard';

const TARGET_CARD_WIDTH = 200;

interface PageGridProps {
  pdf: PdfFile;
  selectedPages: ReadonlySet<number>;
  onTogglePage: (pageNumber: number) => void;
}

/**
 * Mounts only the rows near the screen, so only their pages are decoded. It is memoized because its
 * parent renders for each page that an import stores.
 */
export const PageGrid = memo(function PageGrid({
  pdf,
  selectedPages,
  onTogglePage,
}: PageGridProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(2, Math.floor(width / TARGET_CARD_WIDTH));
  const cardWidth = (width - 2 * SPACING.lg - (columnCount - 1) * SPACING.md) / columnCount;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <FlatList
          key={columnCount}
          data={pdf.pages}
          extraData={selectedPages}
          numColumns={columnCount}
          initialNumToRender={3}
          windowSize={3}
          columnWrapperStyle={styles.row}
          renderItem={({ index }) => (
            <PageCard
              pdf={pdf}
              pageNumber={index + 1}
              width={cardWidth}
              isSelected={selectedPages.has(index + 1)}
              onPress={() => onTogglePage(index + 1)}
            />
          )}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.md },
});
