import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { ScreenHeader } from '@/components/ui/Screen';
import { StageLayout } from '@/components/ui/StageLayout';
import { useModelViewLogic, type ModelViewProps } from '@/hooks/models/useModelViewLogic';

import { ModelViewport } from './ModelViewport';
import { UnitsQuestion } from './UnitsQuestion';
import { ViewControls } from './ViewControls';
import { ViewportOverlay } from './ViewportOverlay';

export function ModelViewer(props: ModelViewProps): ReactElement {
  const { file, name, savedView } = props;
  const logic = useModelViewLogic(props);
  const { isEditingUnits, setIsEditingUnits, progress } = logic;
  const stage = (
    <>
      <ModelViewport file={file} store={logic.store} />
      <ViewportOverlay file={file} logic={logic} />
    </>
  );
  const action = isEditingUnits ? (
    <Button label="Use this size" onPress={() => setIsEditingUnits(false)} />
  ) : (
    <Button
      label={savedView ? 'Freeze as new sheet' : 'Freeze view'}
      icon="snowflake"
      onPress={logic.addFrozenSheet}
    />
  );
  return (
    <>
      <ScreenHeader title={name} isModal>
        <IconButton
          icon="tape-measure"
          label="Units and size"
          isSelected={isEditingUnits}
          onPress={() => setIsEditingUnits(true)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Fit model"
          onPress={() => logic.fitView()}
        />
      </ScreenHeader>
      <StageLayout stage={stage} action={action}>
        {isEditingUnits ? (
          <UnitsQuestion file={file} logic={logic} />
        ) : (
          <ViewControls file={file} logic={logic} />
        )}
      </StageLayout>
      {progress && (
        <ProgressDialog title="Freezing the view" {...progress} onCancel={logic.cancelTask} />
      )}
    </>
  );
}
