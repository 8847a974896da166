import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { clamp } from '@/utils/clamp';

import { AppText } from './AppText';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the whole range in at most this many swipes. */
const MAX_SWIPE_COUNT = 20;

interface SliderProps {
  label: string;
  /** Shown before the track. */
  caption?: string;
  /** An integer in min..max. */
  value: number;
  min: number;
  max: number;
  formatValue: (value: number) => string;
  /** Called for each new value during a drag. */
  onChange?: (value: number) => void;
  /** Called once, at the end of a drag or for a tap. */
  onCommit: (value: number) => void;
}

/** Fills the width of a row. */
export function Slider(props: SliderProps): ReactElement {
  const { label, caption, min, max, formatValue, onChange, onCommit } = props;
  // Not state: the thumb is positioned in percent, so a layout needs no render.
  const width = useSharedValue(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const value = draggedValue ?? props.value;
  const thumbOffset = `${(100 * (clamp(value, min, max) - min)) / (max - min)}%` as const;

  function getValueAt(x: number): number {
    const travel = Math.max(1, width.get() - THUMB_SIZE);
    return Math.round(min + clamp((x - THUMB_SIZE / 2) / travel, 0, 1) * (max - min));
  }

  function commitStep(direction: number): void {
    onCommit(clamp(value + direction * Math.ceil((max - min) / MAX_SWIPE_COUNT), min, max));
  }

  // A vertical drag is left to the scroll view around the slider.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue === draggedValue) return;
      setDraggedValue(nextValue);
      onChange?.(nextValue);
    })
    .onEnd(({ x }) => {
      setDraggedValue(null);
      onCommit(getValueAt(x));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => onCommit(getValueAt(x)));

  return (
    <View style={styles.row}>
      {caption !== undefined && (
        <AppText aria-hidden variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            commitStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbOffset }]} />
            <View style={[styles.thumb, { left: thumbOffset }]} />
          </View>
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="readout"
        maxFontSizeMultiplier={1.1}
        style={[styles.value, caption !== undefined && styles.wideValue]}
      >
        {formatValue(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { minWidth: 52 },
  touchArea: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: 2,
    backgroundColor: COLORS.textDisabled,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: 2, backgroundColor: COLORS.link },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    marginLeft: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.onPrimary,
  },
  // A fixed width keeps the track's length during a drag. In a tool bar, units wrap below the number.
  value: { width: 36, lineHeight: 15, textAlign: 'center' },
  wideValue: { width: 64, textAlign: 'right' },
});
