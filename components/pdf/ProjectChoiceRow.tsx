import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/export/ChoiceRow';
import { AppDialog } from '@/components/ui/AppDialog';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { findProjects } from '@/core/document/projectList';
import { useActiveProjects } from '@/hooks/projects/useActiveProjects';

const NEW_PROJECT = { id: null, name: 'New project' };

interface ProjectChoiceRowProps {
  /** Null is a new project. */
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectChoiceRow({ projectId, onChange }: ProjectChoiceRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const choices = [NEW_PROJECT, ...findProjects(useActiveProjects(), '', 'updated')];
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        label="Add to"
        value={choices.find(({ id }) => id === projectId)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title="Add to"
          onDismiss={closeDialog}
          actions={<Button variant="link" label="Cancel" onPress={closeDialog} />}
        >
          <View role="radiogroup">
            {choices.map(({ id, name }) => (
              <ChoiceRow
                key={id ?? name}
                label={name}
                isChecked={id === projectId}
                onPress={() => {
                  onChange(id);
                  closeDialog();
                }}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}
