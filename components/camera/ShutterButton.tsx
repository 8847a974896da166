import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, FLOATING_SHADOW, SPACING } from '@/constants/theme';
import type { Capture } from '@/hooks/camera/useCapture';

const SIZE = 72;

interface ShutterButtonProps {
  label: string;
  progressTitle: string;
  capture: Capture;
  isDisabled: boolean;
}

export function ShutterButton({
  label,
  progressTitle,
  capture,
  isDisabled,
}: ShutterButtonProps): ReactElement {
  const { progress, captureSheet, cancelTask } = capture;
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={captureSheet}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </Touchable>
      {progress && (
        <ProgressDialog title={progressTitle} fraction={progress.fraction} onCancel={cancelTask} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...FLOATING_SHADOW,
    width: SIZE,
    height: SIZE,
    padding: SPACING.xs,
    borderRadius: SIZE / 2,
    borderWidth: 3,
    borderColor: COLORS.onPrimary,
    backgroundColor: COLORS.scrim,
  },
  disc: { flex: 1, borderRadius: SIZE / 2, backgroundColor: COLORS.onPrimary },
});
