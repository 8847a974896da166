import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { Playback, PlaybackError } from '@/components/recording/Playback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { usePlaybackLogic } from '@/hooks/recording/usePlaybackLogic';
import type { RootStackParams } from '@/types/navigation';
import { getErrorMessage } from '@/utils/UserFacingError';

type PlaybackScreenProps = StackScreenProps<RootStackParams, 'Playback'>;

export function PlaybackScreen({ route, navigation }: PlaybackScreenProps): ReactElement {
  const { sheetName, loaded, progress, shareVideo, cancelTask } = usePlaybackLogic(route.params);

  function renderContent(): ReactElement {
    if (loaded.status === 'loading') {
      return (
        <LoadingState
          title="Opening the recording"
          message="A long recording takes a few seconds."
          onCancel={navigation.goBack}
        />
      );
    }
    if (loaded.status === 'failed') {
      const message = getErrorMessage(loaded.error, 'Your sheet has not changed.');
      return <PlaybackError message={message} onRetry={loaded.retry} />;
    }
    const player = loaded.value;
    if (!player) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="Nothing to play"
          message="This recording changes nothing that is visible. If you drew on a layer that is now hidden, show it again."
        >
          <Button label="Back to sheet" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return <Playback player={player} onShare={() => shareVideo(player)} onRetry={loaded.retry} />;
  }

  return (
    <Screen>
      <ScreenHeader isModal title={`Recording of ${sheetName}`} />
      {renderContent()}
      {progress && (
        <ProgressDialog
          title="Making the video"
          detail="Keep Plumbleaf open until it is ready."
          fraction={progress.fraction}
          onCancel={cancelTask}
        />
      )}
    </Screen>
  );
}
