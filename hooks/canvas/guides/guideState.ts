import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { ActiveGuides, GuideReadout } from '@/core/guides/ActiveGuides';
import type { InstrumentKind, InstrumentOptions, InstrumentPose } from '@/core/guides/Instrument';
import type { PerspectiveGuide } from '@/types/document';

/** Long enough to read once the finger is out of the way. */
const READOUT_HIDE_DELAY_MS = 2000;

/** What the interface decides about the guides. */
export interface GuideSettings extends Pick<
  ActiveGuides,
  'hasPerspectiveHandles' | 'scale' | 'area'
> {
  readonly instrument: (InstrumentOptions & { readonly kind: InstrumentKind }) | null;
}

/** The guides, shared between the JavaScript and UI threads. Gestures change all but `settings`. */
export interface GuideState {
  readonly settings: SharedValue<GuideSettings>;
  readonly pose: SharedValue<InstrumentPose>;
  /** Null while the sheet's guide is hidden or locked. */
  readonly perspective: SharedValue<PerspectiveGuide | null>;
  readonly readout: SharedValue<GuideReadout | null>;
}

/** What guide gestures tell the JavaScript thread. */
export type GuideEvent =
  | { readonly type: 'snap' | 'instrumentClosed' }
  | { readonly type: 'readout'; readonly text: string }
  | { readonly type: 'perspectiveMoved'; readonly guide: PerspectiveGuide };

export type GuideEventHandler = (event: GuideEvent) => void;

export function createGuideState(): GuideState {
  return {
    settings: makeMutable<GuideSettings>({
      instrument: null,
      hasPerspectiveHandles: false,
      scale: { scaleRatio: null, units: 'm' },
      area: { minX: 0, minY: 0, maxX: 0, maxY: 0 },
    }),
    pose: makeMutable({ x: 0, y: 0, angleRadians: 0, size: 0 }),
    perspective: makeMutable<PerspectiveGuide | null>(null),
    readout: makeMutable<GuideReadout | null>(null),
  };
}

export function getActiveGuides(state: GuideState): ActiveGuides {
  'worklet';
  const settings = state.settings.get();
  const instrument = settings.instrument && { ...settings.instrument, ...state.pose.get() };
  return { ...settings, instrument, perspective: state.perspective.get() };
}

/** Ends a gesture's readout, which stays on screen for a moment. Returns its text. */
export function releaseReadout({ readout }: GuideState): string | null {
  'worklet';
  const released = readout.get();
  if (!released) return null;
  setTimeout(() => {
    if (readout.get() === released) readout.set(null);
  }, READOUT_HIDE_DELAY_MS);
  return released.text;
}
