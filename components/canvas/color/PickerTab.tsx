import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { ListRow } from '@/components/ui/ListRow';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';
import { useInkColor } from '@/hooks/canvas/useInkColor';
import { UserFacingError } from '@/utils/UserFacingError';

export function PickerTab(): ReactElement {
  const { feedback } = useApp();
  const { color, selectColor } = useInkColor();

  function selectHexColor(text: string): void {
    const parsed = colord(text.trim().replace(/^#?/, '#'));
    if (!parsed.isValid()) throw new UserFacingError('Write six hex digits, such as #2F5AA3.');
    selectColor(parsed.alpha(1).toHex());
  }

  return (
    <View>
      <ColorPicker
        value={color}
        boundedThumb
        thumbSize={28}
        sliderThickness={TOUCH_TARGET_SIZE}
        style={styles.picker}
        onCompleteJS={({ hex }) => selectHexColor(hex)}
      >
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.hue} />
      </ColorPicker>
      <ListRow
        isLast
        label="Hex code"
        value={color.toUpperCase()}
        onPress={() =>
          feedback.requestText({
            title: 'Color',
            label: 'Hex code',
            initialText: color.toUpperCase(),
            submitLabel: 'Use color',
            onSubmit: selectHexColor,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  panel: { height: 170, borderRadius: RADIUS.md },
  hue: { borderRadius: RADIUS.md },
});
