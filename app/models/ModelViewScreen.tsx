import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ModelViewer } from '@/components/models/ModelViewer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { COLORS } from '@/constants/theme';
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
        <EmptyState
          icon={<ActivityIndicator size="large" color={COLORS.link} />}
          title="Opening the model"
          message="A large model can take half a minute."
        >
          <Button variant="link" label="Cancel" onPress={navigation.goBack} />
        </EmptyState>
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
