import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/theme';
import type { PagePreview } from '@/hooks/export/usePagePreview';

import { PreviewMessage } from './PreviewMessage';

interface PageImageProps {
  sheetName: string;
  preview: PagePreview | null;
  onRetry: () => void;
}

export function PreviewSpinner(): ReactElement {
  return (
    <ActivityIndicator aria-label="Drawing the preview" color={COLORS.link} style={styles.fill} />
  );
}

export function PageImage({ sheetName, preview, onRetry }: PageImageProps): ReactElement {
  if (!preview) return <PreviewSpinner />;
  if ('error' in preview) {
    return (
      <PreviewMessage icon="image-broken-variant" title="No preview" message={preview.error}>
        <Button variant="link" label="Try again" onPress={onRetry} />
      </PreviewMessage>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={`Preview of ${sheetName}`}
      source={preview}
      cachePolicy="none"
      contentFit="contain"
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
