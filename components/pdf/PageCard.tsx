import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getPaperLabel } from '@/core/document/papers';
import { getPageTitle } from '@/core/pdf/pdfSheets';
import type { PdfFile } from '@/formats/pdfImport/openPdfFile';
import { usePageThumbnail } from '@/hooks/pdf/usePageThumbnail';

const BORDER_WIDTH = 2;
const MAX_PREVIEW_ASPECT = 0.8;

interface PageCardProps {
  pdf: PdfFile;
  pageNumber: number;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageCard({
  pdf,
  pageNumber,
  width,
  isSelected,
  onPress,
}: PageCardProps): ReactElement {
  const thumbnail = usePageThumbnail(pdf, pageNumber);
  const page = pdf.pages[pageNumber - 1];
  const title = getPageTitle(page, pageNumber);
  const { widthMm, heightMm } = page.paper;
  const previewWidth = width - 2 * (SPACING.sm + BORDER_WIDTH);
  const previewHeight = previewWidth * MAX_PREVIEW_ASPECT;
  const scale = Math.min(previewWidth / widthMm, previewHeight / heightMm);
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { width }, isSelected && styles.selected]}
    >
      <View style={[styles.centered, { height: previewHeight }]}>
        <View
          style={[
            styles.centered,
            styles.paper,
            { width: widthMm * scale, height: heightMm * scale },
          ]}
        >
          {thumbnail.status === 'ready' && (
            <Image
              accessibilityLabel={`Preview of ${title}`}
              source={thumbnail.uri}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          {thumbnail.status === 'failed' && <Icon name="image-off-outline" color="textMuted" />}
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.labels}>
          <AppText variant="compactLabel" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {getPaperLabel(page.paper)}
          </AppText>
        </View>
        <Icon
          name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isSelected ? 'link' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.link, backgroundColor: COLORS.selection },
  centered: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: COLORS.control },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labels: { flex: 1 },
});
