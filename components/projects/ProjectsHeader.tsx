import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useFolderActions } from '@/hooks/folders/useFolderActions';
import type { ProjectsLogic } from '@/hooks/projects/useProjectsLogic';

import { ProjectCounter } from './ProjectCounter';

const SORT_OPTIONS = [
  { value: 'updated', label: 'Last updated', icon: 'clock-outline' },
  { value: 'created', label: 'Date created', icon: 'calendar-blank-outline' },
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
] as const;

export function ProjectsHeader({ logic }: { logic: ProjectsLogic }): ReactElement {
  const { projectCount, projectLimit, query, sort, setQuery, setSort } = logic;
  const navigation = useAppNavigation();
  const { isLocked, createFolder } = useFolderActions();
  const sortActions = SORT_OPTIONS.map(({ value, ...option }) => ({
    ...option,
    isChecked: value === sort,
    onPress: () => setSort(value),
  }));
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          Projects
        </AppText>
        {query !== null && (
          <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
        )}
        {query === null && projectCount > 0 && (
          <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />
        )}
        {projectCount > 0 && <ActionMenu icon="sort-variant" label="Sort" actions={sortActions} />}
        {query === null && projectCount > 0 && (
          <IconButton
            icon="folder-plus-outline"
            label="New folder"
            isLocked={isLocked}
            onPress={() => createFolder()}
          />
        )}
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {query === null ? (
        <ProjectCounter count={projectCount} limit={projectLimit} />
      ) : (
        <View style={styles.search}>
          <TextField
            autoFocus
            autoCorrect={false}
            label="Search projects"
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  search: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
