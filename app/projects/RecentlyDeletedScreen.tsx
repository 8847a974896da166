import type { ReactElement } from 'react';

import { DeletedProjectRow } from '@/components/projects/DeletedProjectRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView, FormSection } from '@/components/ui/FormScrollView';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { RETENTION_DAY_COUNT } from '@/core/document/recentlyDeleted';
import { useDeletedProjects } from '@/hooks/projects/useDeletedProjects';

const RETENTION_NOTE = `Deleted projects stay here for ${RETENTION_DAY_COUNT} days, and don't count toward your limit.`;

export function RecentlyDeletedScreen(): ReactElement {
  const deletedProjects = useDeletedProjects();
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      {deletedProjects.length === 0 ? (
        <EmptyState icon="trash-can-outline" title="No deleted projects" message={RETENTION_NOTE} />
      ) : (
        <FormScrollView>
          <FormSection title={RETENTION_NOTE}>
            {deletedProjects.map((deleted) => (
              <DeletedProjectRow key={deleted.project.id} {...deleted} />
            ))}
          </FormSection>
        </FormScrollView>
      )}
    </Screen>
  );
}
