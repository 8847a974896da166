import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { planFrozenView } from '@/core/models/planFrozenView';
import { formatRatio } from '@/core/units/formatScale';
import type { ModelFile } from '@/formats/models/openModelFile';
import { useSettings } from '@/hooks/app/useApp';
import type { ModelViewLogic } from '@/hooks/models/useModelViewLogic';

const SIDE_SEGMENTS = ['Front', 'Right', 'Back', 'Left'].map((label, index) => ({
  label,
  value: (index * Math.PI) / 2,
}));

/** Says what freezing gives, and chooses the side of an elevation. */
export function ViewportOverlay(props: { file: ModelFile; logic: ModelViewLogic }): ReactElement {
  const { file, logic } = props;
  const units = useSettings((settings) => settings.defaultUnits);
  const scaleRatio = useStore(logic.store, ({ view, viewportSize }) =>
    viewportSize.width > 0
      ? planFrozenView(view, file.fileSize, viewportSize, units).scaleRatio
      : null,
  );
  const elevationAzimuth = useStore(logic.store, ({ view: { cameraPose } }) =>
    cameraPose.projection === 'elevation' ? cameraPose.azimuthRadians : null,
  );
  return (
    <View style={styles.overlay}>
      <FloatingBar style={styles.caption}>
        {scaleRatio === null ? (
          <AppText variant="caption">Drag to orbit. Two fingers pan and zoom.</AppText>
        ) : (
          <AppText variant="readout" color="measurement">
            Freezes at {formatRatio(scaleRatio, units)}
          </AppText>
        )}
      </FloatingBar>
      {elevationAzimuth !== null && (
        <View style={styles.sides}>
          <SegmentedControl
            label="Side"
            segments={SIDE_SEGMENTS}
            value={elevationAzimuth}
            onChange={(azimuthRadians) => logic.fitView({ azimuthRadians })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: SPACING.md,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 6, pointerEvents: 'none' },
  sides: { width: '100%', maxWidth: 320 },
});
