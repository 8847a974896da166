import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS, FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import type { CameraPose } from '@/core/camera/projection';
import { getPose } from '@/core/camera/tracking';
import { invertMatrix, transformPoint } from '@/core/geometry/matrix';
import type { CameraSession } from '@/hooks/camera/useCameraSession';
import type { WalkScene } from '@/rendering/camera/createWalkScene';
import {
  drawPositionPlan,
  getPositionPlanMatrix,
  POSITION_PLAN_SIZE,
} from '@/rendering/camera/drawPositionPlan';
import type { Point } from '@/types/geometry';

import { PoseCanvas } from './PoseCanvas';

/** A small plan with the user's position and direction. A tap moves the user there. */
export function PositionPlan({
  session,
  scene,
}: {
  session: CameraSession;
  scene: WalkScene;
}): ReactElement {
  const { tracking } = session;

  function drawPlan(canvas: SkCanvas, pose: CameraPose): void {
    'worklet';
    drawPositionPlan(canvas, pose, scene);
  }

  function moveToPoint(planPoint: Point): void {
    const pose = getPose(tracking.getState());
    if (!pose) return;
    const { x, y } = transformPoint(planPoint, invertMatrix(getPositionPlanMatrix(scene, pose)));
    tracking.setState({ position: [x, y, pose.position[2]] });
  }

  return (
    <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(moveToPoint)}>
      <View
        accessible
        role="img"
        aria-label="Plan of your position"
        collapsable={false}
        style={styles.plan}
      >
        <PoseCanvas pose={session.pose} draw={drawPlan} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plan: {
    ...FLOATING_SHADOW,
    width: POSITION_PLAN_SIZE,
    height: POSITION_PLAN_SIZE,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: COLORS.paper,
  },
});
