import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/theme';
import type { PageLayout } from '@/core/export/PageLayout';
import type { ExportContent } from '@/formats/export/Exporter';
import { usePagePreview } from '@/hooks/export/usePagePreview';

import { PreviewMessage } from './PreviewMessage';

interface PageImageProps {
  page: PageLayout;
  content: ExportContent;
}

export function PreviewSpinner(): ReactElement {
  return (
    <ActivityIndicator aria-label="Drawing the preview" color={COLORS.link} style={styles.fill} />
  );
}

export function PageImage({ page, content }: PageImageProps): ReactElement {
  const { preview, retry } = usePagePreview(page, content);
  if (!preview) return <PreviewSpinner />;
  if ('error' in preview) {
    return (
      <PreviewMessage icon="image-broken-variant" title="No preview" message={preview.error}>
        <Button variant="link" label="Try again" onPress={retry} />
      </PreviewMessage>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={`Preview of ${page.source.name}`}
      source={preview}
      cachePolicy="none"
      contentFit="contain"
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
