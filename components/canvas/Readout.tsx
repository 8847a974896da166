import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';

/** The last measurement, for screen readers. The canvas draws the visible one beside the line. */
export function Readout(): ReactElement {
  const readout = useCanvasState((state) => state.readout);
  useAnnouncement(readout);
  return (
    <AppText role="status" aria-live="polite" style={styles.region}>
      {readout}
    </AppText>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    color: 'transparent',
    pointerEvents: 'none',
  },
});
