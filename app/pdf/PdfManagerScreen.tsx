import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { PageChooser } from '@/components/pdf/PageChooser';
import { PasswordDialog } from '@/components/pdf/PasswordDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { getNameFromFile } from '@/core/document/defaultNames';
import { useFileChooser } from '@/hooks/app/useFileChooser';
import { usePdfFile } from '@/hooks/pdf/usePdfFile';
import { PDF_MIME_TYPES } from '@/hooks/sheets/sources/pdfSource';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import type { RootStackParams } from '@/types/navigation';

type PdfManagerProps = StackScreenProps<RootStackParams, 'PdfManager'>;

function PdfManager({ route, navigation }: PdfManagerProps): ReactElement {
  const { file, projectId } = route.params;
  const { isLocked, requireFeature } = useFeatureGate();
  const opened = usePdfFile(file);
  const name = getNameFromFile(file.name);
  const chooseAnotherFile = useFileChooser(PDF_MIME_TYPES, (nextFile) =>
    navigation.setParams({ file: nextFile }),
  );

  // "Open in" arrives here on any tier.
  if (isLocked('pdfImport')) {
    return (
      <>
        <ScreenHeader title={name} />
        <EmptyState
          icon="lock-outline"
          title="PDF markup is part of Plus"
          message="Mark up and measure a whole drawing set, and send it back as the original vector PDF."
        >
          <Button label="See plans" onPress={() => requireFeature('pdfImport')} />
        </EmptyState>
      </>
    );
  }
  if (opened.status === 'ready')
    return <PageChooser pdf={opened.pdf} name={name} projectId={projectId} />;
  return (
    <>
      <ScreenHeader title={name} />
      {opened.status === 'opening' && (
        <LoadingState
          title="Opening the PDF"
          message="A large set takes a few seconds."
          onCancel={navigation.goBack}
        />
      )}
      {opened.status === 'needsPassword' && (
        <PasswordDialog {...opened} onSubmit={opened.submitPassword} onCancel={navigation.goBack} />
      )}
      {opened.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title="Couldn't open this PDF"
          message={opened.message}
        >
          <Button label="Choose another file" onPress={chooseAnotherFile} />
        </EmptyState>
      )}
    </>
  );
}

export function PdfManagerScreen(props: PdfManagerProps): ReactElement {
  return (
    <Screen>
      <PdfManager key={props.route.params.file.uri} {...props} />
    </Screen>
  );
}
