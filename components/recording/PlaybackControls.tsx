import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { SPACING } from '@/constants/theme';
import { formatDuration } from '@/core/recording/formatDuration';
import { getVideoDurationMs, MAX_VIDEO_DURATION_MS } from '@/formats/video/exportVideo';
import type { Player } from '@/hooks/recording/Player';

const SPEEDS = [0.5, 1, 2, 4, 8].map((value) => ({ value, label: `${value}×` }));
/** The slider's unit, which also limits how often playback renders it. */
const TICK_MS = 100;

function Transport({ player }: { player: Player }): ReactElement {
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const tick = useStore(player.store, (state) => Math.ceil(state.timeMs / TICK_MS));
  const seekTick = (value: number): void => player.seek(value * TICK_MS);
  return (
    <View style={styles.transport}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        isSelected
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <Slider
        label="Position"
        value={tick}
        min={0}
        max={Math.ceil(player.timeline.durationMs / TICK_MS)}
        formatValue={(value) => formatDuration(value * TICK_MS)}
        onChange={seekTick}
        onCommit={seekTick}
      />
    </View>
  );
}

interface PlaybackControlsProps {
  player: Player;
  onShare: () => void;
}

export function PlaybackControls({ player, onShare }: PlaybackControlsProps): ReactElement {
  const speed = useStore(player.store, (state) => state.speed);
  const videoDurationMs = getVideoDurationMs(player.timeline, speed);
  const length = formatDuration(Math.max(1000, videoDurationMs));
  return (
    <>
      <Transport player={player} />
      <SegmentedControl
        label="Speed"
        segments={SPEEDS}
        value={speed}
        onChange={(value) => player.setSpeed(value)}
      />
      <Button icon="export-variant" label="Share video" onPress={onShare} />
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {videoDurationMs < MAX_VIDEO_DURATION_MS
          ? `MP4 · ${length} at this speed`
          : `MP4 · sped up to fit ${length}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { textAlign: 'center' },
});
