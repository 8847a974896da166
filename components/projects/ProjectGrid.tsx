import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FolderCard } from '@/components/folders/FolderCard';
import { FolderDialog } from '@/components/folders/FolderDialog';
import { ACTION_BUTTON_CLEARANCE } from '@/components/ui/ActionButton';
import { SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import type { Folder } from '@/hooks/folders/useFolders';
import type { Project } from '@/types/document';

import { ProjectCard } from './ProjectCard';

const MIN_COLUMN_WIDTH = 200;
/** On a phone on its side, a whole card then fits below the header. */
const MIN_SHORT_COLUMN_WIDTH = 150;

interface ProjectGridProps {
  /** Shown before the projects. */
  folders?: readonly Folder[];
  projects: readonly Project[];
  footer?: ReactElement | null;
}

export function ProjectGrid({ folders = [], projects, footer }: ProjectGridProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * SPACING.lg;
  const minColumnWidth = useIsShortScreen() ? MIN_SHORT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const columnCount = Math.max(2, Math.floor(width / minColumnWidth));
  const cardWidth = (width - (columnCount - 1) * SPACING.md) / columnCount;
  const [movingProjectId, setMovingProjectId] = useState<string | null>(null);
  const movingProject = projects.find(({ id }) => id === movingProjectId);
  return (
    <>
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        data={[...folders, ...projects]}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        renderItem={({ item }) =>
          'sheetIds' in item ? (
            <ProjectCard
              key={item.id}
              project={item}
              width={cardWidth}
              onChooseFolder={() => setMovingProjectId(item.id)}
            />
          ) : (
            <FolderCard key={item.id} folder={item} width={cardWidth} />
          )
        }
        ListFooterComponent={footer}
      />
      {movingProject && (
        <FolderDialog project={movingProject} onClose={() => setMovingProjectId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: ACTION_BUTTON_CLEARANCE },
  row: { gap: SPACING.md, marginBottom: SPACING.sm },
});
