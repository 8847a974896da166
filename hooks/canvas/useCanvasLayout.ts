import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSettings } from '@/hooks/app/useApp';
import { useIsTablet } from '@/hooks/app/useIsTablet';

import type { EdgeInsets } from './CanvasSession';

/** A floating bar of one row. */
export const BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.xs;
/** A floating bar and the gap after it. */
export const BAR_PITCH = BAR_HEIGHT + SPACING.sm;

/** Below this width, eight buttons need the side margins. */
const MIN_WIDTH_WITH_MARGINS = 376;

/** Between the margins: the tool bar, and the narrowest options row that holds its controls. */
const MIN_SIDE_BY_SIDE_WIDTH = 716;

/** On a narrower tablet, the scale bar would reach under the tool options. */
const MIN_SCALE_BAR_BESIDE_WIDTH = 900;

/** On a narrower tablet, the top bar has room for the sheet's name but not for more. */
const MIN_WIDE_TABLET_WIDTH = 1000;

export interface CanvasLayout {
  /** "portrait" and "landscape" are a phone's. */
  readonly form: 'portrait' | 'landscape' | 'tablet';
  /** The side of the drawing hand, which docked panels take. The tool rail takes the other. */
  readonly handSide: 'left' | 'right';
  readonly isNarrow: boolean;
  readonly isNarrowTablet: boolean;
  /** Whether a phone's tool options are above its tool bar, and not beside it. */
  readonly areBarsStacked: boolean;
  /** From the screen's edges to the bars, safe area included. */
  readonly margins: EdgeInsets;
  /** The area that the bars cover. */
  readonly barInsets: EdgeInsets;
  /** `barInsets`, and the second rail in which a tablet shows a group's tools. */
  readonly groupRailInsets: EdgeInsets;
  readonly scaleBarPosition: { readonly left: number; readonly bottom: number };
}

export function useCanvasLayout(): CanvasLayout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isLeftHanded = useSettings((settings) => settings.isLeftHanded);

  return useMemo(() => {
    const form = isTablet ? 'tablet' : width > height ? 'landscape' : 'portrait';
    const isNarrow = width < MIN_WIDTH_WITH_MARGINS;
    const vertical = isTablet ? SPACING.lg : SPACING.sm;
    const horizontal = isTablet ? SPACING.lg : isNarrow ? SPACING.xs : SPACING.md;
    const margins = {
      top: safeArea.top + vertical,
      right: safeArea.right + horizontal,
      bottom: safeArea.bottom + vertical,
      left: safeArea.left + horizontal,
    };
    const railWidth = isTablet ? BAR_PITCH : 0;
    const areBarsStacked =
      form === 'portrait' ||
      (form === 'landscape' && width - margins.left - margins.right < MIN_SIDE_BY_SIDE_WIDTH);
    const bottom = margins.bottom + (areBarsStacked ? 2 : 1) * BAR_PITCH;
    const getInsets = (railCount: number): EdgeInsets => ({
      top: margins.top + BAR_PITCH,
      right: margins.right + (isLeftHanded ? railCount * railWidth : 0),
      bottom,
      left: margins.left + (isLeftHanded ? 0 : railCount * railWidth),
    });
    return {
      form,
      handSide: isLeftHanded ? 'left' : 'right',
      isNarrow,
      isNarrowTablet: isTablet && width < MIN_WIDE_TABLET_WIDTH,
      areBarsStacked,
      margins,
      barInsets: getInsets(1),
      groupRailInsets: getInsets(2),
      scaleBarPosition: {
        left: margins.left + SPACING.sm + (isLeftHanded && form === 'portrait' ? BAR_PITCH : 0),
        bottom:
          (isTablet && width >= MIN_SCALE_BAR_BESIDE_WIDTH ? margins.bottom : bottom) + SPACING.xs,
      },
    };
  }, [width, height, safeArea, isTablet, isLeftHanded]);
}
