import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { SheetList } from '@/components/sheets/SheetList';
import { ActionButton } from '@/components/ui/ActionButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useProjectLogic } from '@/hooks/projects/useProjectLogic';
import type { RootStackParams } from '@/types/navigation';

export function ProjectScreen({
  route,
}: StackScreenProps<RootStackParams, 'Project'>): ReactElement | null {
  const logic = useProjectLogic(route.params.projectId);
  if (!logic) return null;
  const { project, sheets, addSheet, exportSet } = logic;
  return (
    <Screen>
      <ProjectHeader project={project} onExport={exportSet} />
      {sheets.length === 0 ? (
        <EmptyState
          icon="floor-plan"
          title="Add your first sheet"
          message="Choose blank paper, or bring in a plan or a photo to draw over."
        >
          <Button icon="plus" label="New sheet" onPress={addSheet} />
        </EmptyState>
      ) : (
        <>
          <SheetList projectId={project.id} sheets={sheets} />
          <ActionButton label="New sheet" onPress={addSheet} />
        </>
      )}
    </Screen>
  );
}
