import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS } from '@/constants/theme';
import { useThumbnail } from '@/hooks/sheets/useThumbnail';
import type { SheetSummary } from '@/types/document';

interface SheetThumbnailProps {
  projectId: string;
  sheet: SheetSummary;
}

/** A square as wide as its parent. */
export function SheetThumbnail({ projectId, sheet }: SheetThumbnailProps): ReactElement {
  const thumbnail = useThumbnail(projectId, sheet);
  return (
    <View style={styles.paper}>
      {thumbnail.status === 'ready' && (
        <Image
          accessibilityLabel={`Preview of ${sheet.name}`}
          source={thumbnail.uri}
          cachePolicy="memory"
          style={styles.image}
        />
      )}
      {thumbnail.status === 'empty' && <Icon name="draw" size={30} color="pasteboard" />}
      {thumbnail.status === 'downloading' && (
        <Icon name="cloud-download-outline" size={30} color="textDisabled" />
      )}
      {thumbnail.status === 'failed' && (
        <Icon name="image-off-outline" size={30} color="textDisabled" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paper,
  },
  image: { width: '100%', height: '100%' },
});
