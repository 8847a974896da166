import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, SPACING } from '@/constants/theme';

import { Button } from './Button';

const HEIGHT = 56;

/** The padding that lets the end of a list scroll clear of the action button. */
export const ACTION_BUTTON_CLEARANCE = HEIGHT + 2 * SPACING.lg;

/** A screen's floating button that adds something. */
export function ActionButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button icon="plus" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: HEIGHT,
    paddingLeft: SPACING.lg,
    borderRadius: HEIGHT / 2,
  },
});
