import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ModelViewer } from '@/components/models/ModelViewer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { getNameFromFile } from '@/core/document/defaultNames';
import { useFileChooser } from '@/hooks/app/useFileChooser';
import { useModelFile } from '@/hooks/models/useModelFile';
import { MODEL_MIME_TYPES } from '@/hooks/sheets/sources/modelSource';
import type { RootStackParams } from '@/types/navigation';

type ModelViewScreenProps = StackScreenProps<RootStackParams, 'ModelView'>;

function ModelLoader({ route, navigation }: ModelViewScreenProps): ReactElement {
  const { projectId, source } = route.params;
  const opened = useModelFile(source);
  const name = 'file' in source ? getNameFromFile(source.file.name) : source.name;
  const chooseAnotherFile = useFileChooser(MODEL_MIME_TYPES, (file) =>
    navigation.setParams({ source: { file } }),
  );

  if (opened.status === 'ready') {
    const savedView = 'saved' in source ? source.saved.view : undefined;
    return (
      <ModelViewer file={opened.file} name={name} projectId={projectId} savedView={savedView} />
    );
  }
  return (
    <>
      <ScreenHeader title={name} isModal />
      {opened.status === 'opening' ? (
        <LoadingState
          title="Opening the model"
          message="A large model can take half a minute."
          onCancel={navigation.goBack}
        />
      ) : (
        <EmptyState
          icon="cube-off-outline"
          title="Couldn't open this model"
          message={opened.message}
        >
          <Button label="Choose another file" onPress={chooseAnotherFile} />
        </EmptyState>
      )}
    </>
  );
}

export function ModelViewScreen(props: ModelViewScreenProps): ReactElement {
  const { source } = props.route.params;
  return (
    <Screen>
      <ModelLoader key={'file' in source ? source.file.uri : source.saved.assetId} {...props} />
    </Screen>
  );
}
