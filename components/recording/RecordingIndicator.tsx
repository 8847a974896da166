import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { formatDuration } from '@/core/recording/formatDuration';
import { useRecorder } from '@/hooks/recording/useRecorder';

function ElapsedTime({ startedAt }: { startedAt: number }): ReactElement {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAt), 1000);
    return () => clearInterval(timer);
  }, [startedAt]);
  return <AppText variant="readout">{`REC ${formatDuration(elapsedMs)}`}</AppText>;
}

/** Stays in view while a panel covers the record button. Touches pass through it. */
export function RecordingIndicator(): ReactElement | null {
  const { recording } = useRecorder();
  if (!recording) return null;
  return (
    <View accessible role="timer" aria-label="Recording" style={styles.pill}>
      <View style={styles.dot} />
      <ElapsedTime key={recording.id} startedAt={recording.startedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_SHADOW,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: COLORS.error },
});
