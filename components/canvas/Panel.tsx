import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

const DOCKED_WIDTH = 368;
const HANDLE_HEIGHT = 20;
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

function PanelContent({ title, header, actions, scrollRef, children }: PanelProps): ReactElement {
  const { closePanel } = useCanvasControls();
  return (
    <View role="dialog" aria-label={title} style={styles.content}>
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
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </Animated.ScrollView>
    </View>
  );
}

/**
 * A bottom sheet on an upright phone, and otherwise docked at the side. It is not modal: the
 * drawing stays where it is and takes touches. Open one with `useCanvasControls().openPanel`.
 */
export function Panel(props: PanelProps): ReactElement {
  const { store, closePanel } = useCanvasControls();
  const { form, handSide, margins, barInsets } = useCanvasLayout();
  const { height } = useWindowDimensions();
  useBackButton(closePanel);

  function reportInsets({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const covered =
      form === 'portrait'
        ? { bottom: layout.height + HANDLE_HEIGHT }
        : { [handSide]: margins[handSide] + layout.width };
    store.setState({ panelInsets: { ...barInsets, ...covered } });
  }

  if (form !== 'portrait') {
    const top = form === 'tablet' ? barInsets.top : margins.top;
    const frame = { top, maxHeight: height - top - margins.bottom, [handSide]: margins[handSide] };
    return (
      <View onLayout={reportInsets} style={[styles.docked, frame]}>
        <PanelContent {...props} />
      </View>
    );
  }

  const maxHeight = height - barInsets.top - MIN_DRAWING_HEIGHT - HANDLE_HEIGHT;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      backgroundStyle={styles.sheet}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onClose={closePanel}
    >
      <BottomSheetView>
        <View
          onLayout={reportInsets}
          style={{ maxHeight, paddingBottom: margins.bottom - SPACING.sm }}
        >
          <PanelContent {...props} />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const surface = { ...FLOATING_SHADOW, borderRadius: RADIUS.lg, backgroundColor: COLORS.surface };

const styles = StyleSheet.create({
  docked: { ...surface, position: 'absolute', width: DOCKED_WIDTH, paddingTop: SPACING.sm },
  sheet: { ...surface, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  handle: { height: HANDLE_HEIGHT, padding: 0, justifyContent: 'center' },
  handleIndicator: { width: 36, backgroundColor: COLORS.textDisabled },
  content: { flexShrink: 1 },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginRight: SPACING.xs },
  body: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
});
