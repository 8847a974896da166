import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import type { Player } from '@/hooks/recording/Player';

import { PlaybackControls } from './PlaybackControls';
import { PlaybackView } from './PlaybackView';

interface PlaybackErrorProps {
  message: string;
  onRetry: () => void;
}

export function PlaybackError({ message, onRetry }: PlaybackErrorProps): ReactElement {
  return (
    <EmptyState icon="movie-off-outline" title="Couldn't play this recording" message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface PlaybackProps {
  player: Player;
  onShare: () => void;
  onRetry: () => void;
}

export function Playback({ player, onShare, onRetry }: PlaybackProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const error = useStore(player.store, (state) => state.error);
  if (error !== null) return <PlaybackError message={error} onRetry={onRetry} />;
  const isSideBySide = width > height;
  return (
    <View style={[styles.body, isSideBySide && styles.sideBody]}>
      <PlaybackView player={player} />
      <View style={[styles.controls, isSideBySide && styles.sideControls]}>
        <PlaybackControls player={player} onShare={onShare} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: SPACING.lg, paddingTop: 0, gap: SPACING.lg },
  sideBody: { flexDirection: 'row', gap: SPACING.xl },
  controls: { gap: SPACING.md },
  sideControls: { width: 300, justifyContent: 'center' },
});
