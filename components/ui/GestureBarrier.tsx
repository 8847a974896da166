import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Goes under a transparent backdrop. On Android, Gesture Handler passes a touch through every view
 * that has no background, so a tap on the backdrop would also draw on the canvas.
 */
export function GestureBarrier(): ReactElement {
  return <View style={styles.barrier} />;
}

const styles = StyleSheet.create({
  // React Native creates no background for an alpha of 0.
  barrier: { position: 'absolute', inset: 0, backgroundColor: '#00000001' },
});
