import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useBottomBarsTop } from '@/hooks/canvas/useBottomBarsTop';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

/** A tablet's panel is as wide as the bar above it. A phone's holds seven keys in a row. */
const DOCKED_WIDTHS = { tablet: 360, landscape: 368 };
/** A sheet slides in over this distance, and closes when its handle is dragged down as far. */
const SLIDE_DISTANCE = 80;
const SLIDE_TIMING = { duration: 160 };
/** The height of the drawing that a bottom sheet always leaves below the top bars. */
const MIN_DRAWING_HEIGHT = 120;

interface PanelProps {
  title: string;
  /** Takes the place of the title's text. */
  header?: ReactNode;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  /** For a list that scrolls while its rows are dragged. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/**
 * A bottom sheet on an upright phone, and otherwise docked at the side. It is not modal: the
 * drawing stays where it is and takes touches. Open one with `useCanvasControls().openPanel`.
 *
 * Both forms are one view tree, so turning the device keeps what the user has entered.
 */
export function Panel({ title, header, actions, scrollRef, children }: PanelProps): ReactElement {
  const { store, closePanel } = useCanvasControls();
  const { form, handSide, margins, barInsets } = useCanvasLayout();
  const { height } = useWindowDimensions();
  const isSheet = form === 'portrait';
  const offset = useSharedValue(isSheet ? SLIDE_DISTANCE : 0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useBackButton(closePanel);

  const drag = Gesture.Pan()
    .enabled(isSheet)
    .activeOffsetY(SPACING.md)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > SLIDE_DISTANCE) scheduleOnRN(closePanel);
      // Also after a closing drag, since the user may choose to keep editing.
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  function reportInsets({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const panelInsets = isSheet
      ? { bottom: layout.height }
      : { [handSide]: margins[handSide] + layout.width };
    store.setState({ panelInsets, panelHeight: layout.height });
  }

  const barsTop = useBottomBarsTop();
  const { top, bottom } =
    form === 'tablet' ? { top: barInsets.top, bottom: barsTop + SPACING.sm } : margins;
  const frame = isSheet
    ? {
        minHeight: barsTop + RADIUS.lg,
        maxHeight: height - barInsets.top - MIN_DRAWING_HEIGHT,
        paddingBottom: margins.bottom - SPACING.sm,
      }
    : {
        top,
        width: DOCKED_WIDTHS[form],
        maxHeight: height - top - bottom,
        [handSide]: margins[handSide],
      };

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onLayout={reportInsets}
      style={[styles.panel, isSheet ? styles.sheet : styles.docked, frame, slideStyle]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          {isSheet && <View style={styles.handle} />}
          <View style={styles.header}>
            <View style={styles.title}>
              {header ?? (
                <AppText role="heading" variant="heading" numberOfLines={1}>
                  {title}
                </AppText>
              )}
            </View>
            {actions}
            <IconButton icon="close" label="Close panel" color="textMuted" onPress={closePanel} />
          </View>
        </View>
      </GestureDetector>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={!isSheet && styles.dockedScroll}
        contentContainerStyle={styles.body}
      >
        {children}
      </Animated.ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { ...FLOATING_SHADOW, position: 'absolute', backgroundColor: COLORS.surface },
  docked: { paddingTop: SPACING.sm, borderRadius: RADIUS.lg },
  dockedScroll: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  sheet: {
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  handle: {
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: COLORS.textDisabled,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginRight: SPACING.xs },
  body: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
});
