import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetThumbnail } from '@/components/sheets/SheetThumbnail';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS } from '@/constants/theme';
import { useLibraryState } from '@/hooks/app/useApp';

/** The thumbnail of the project's first sheet. */
export function ProjectCover({ projectId }: { projectId: string }): ReactElement {
  const sheet = useLibraryState((state) => state.sheets[projectId]?.at(0));
  if (sheet) return <SheetThumbnail key={sheet.id} projectId={projectId} sheet={sheet} />;
  return (
    <View style={styles.empty}>
      <Icon name="floor-plan" size={34} color="textDisabled" />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
});
