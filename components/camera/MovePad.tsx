import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { moveUser } from '@/core/camera/tracking';
import type { CameraSession } from '@/hooks/camera/useCameraSession';

const SIZE = 128;
const ARROW_DISTANCE = (SIZE - TOUCH_TARGET_SIZE) / 2;
const TAP_METERS = 0.5;
const HOLD_METERS_PER_SECOND = 2;
const HOLD_DELAY_MS = 200;
const HOLD_INTERVAL_MS = 16;

const DIRECTIONS = [
  { label: 'Move forward', icon: 'chevron-up', right: 0, forward: 1 },
  { label: 'Move left', icon: 'chevron-left', right: -1, forward: 0 },
  { label: 'Move right', icon: 'chevron-right', right: 1, forward: 0 },
  { label: 'Move back', icon: 'chevron-down', right: 0, forward: -1 },
] as const;

/** A tap moves the user a little, and holding keeps them walking. */
export function MovePad({ tracking }: Pick<CameraSession, 'tracking'>): ReactElement {
  const [held, setHeld] = useState<(typeof DIRECTIONS)[number] | null>(null);
  useEffect(() => {
    if (!held) return;
    const meters = (HOLD_METERS_PER_SECOND * HOLD_INTERVAL_MS) / 1000;
    const timer = setInterval(
      () =>
        tracking.setState((state) => moveUser(state, held.right * meters, held.forward * meters)),
      HOLD_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [held, tracking]);

  return (
    <View style={styles.pad}>
      <Icon name="walk" size={20} color="textMuted" />
      {DIRECTIONS.map((direction) => {
        const { label, icon, right, forward } = direction;
        return (
          <Touchable
            key={label}
            aria-label={label}
            delayLongPress={HOLD_DELAY_MS}
            onPress={() =>
              tracking.setState((state) =>
                moveUser(state, right * TAP_METERS, forward * TAP_METERS),
              )
            }
            onLongPress={() => setHeld(direction)}
            onPressOut={() => setHeld(null)}
            style={[
              styles.arrow,
              { left: ARROW_DISTANCE * (1 + right), top: ARROW_DISTANCE * (1 - forward) },
            ]}
          >
            <Icon name={icon} size={30} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    ...FLOATING_SHADOW,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: COLORS.surface,
  },
  arrow: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
