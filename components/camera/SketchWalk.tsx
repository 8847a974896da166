import type { SkCanvas } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import type { CameraPose, Lens } from '@/core/camera/projection';
import { recenterScene } from '@/core/camera/tracking';
import type { CameraSession } from '@/hooks/camera/useCameraSession';
import { useWalkSnapshot } from '@/hooks/camera/useWalkSnapshot';
import type { WalkScene } from '@/rendering/camera/createWalkScene';
import { drawWalkScene } from '@/rendering/camera/drawWalkScene';
import type { Units } from '@/types/units';

import { CameraStage } from './CameraStage';
import { ControlRow } from './ControlRow';
import { MovePad } from './MovePad';
import { PositionCaption } from './PositionCaption';
import { PositionPlan } from './PositionPlan';
import { ShutterButton } from './ShutterButton';
import { WalkSettings } from './WalkSettings';

const DEFAULT_WALL_HEIGHT_METERS = 2.7;

interface SketchWalkProps {
  title: string;
  projectId: string;
  session: CameraSession;
  scene: WalkScene;
  units: Units;
}

export function SketchWalk({
  title,
  projectId,
  session,
  scene,
  units,
}: SketchWalkProps): ReactElement {
  const { tracking, canCapture } = session;
  const [hasWalls, setHasWalls] = useState(false);
  const [wallHeightMeters, setWallHeightMeters] = useState(DEFAULT_WALL_HEIGHT_METERS);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const drawnHeightMeters = hasWalls ? wallHeightMeters : 0;
  const capture = useWalkSnapshot(session, projectId, scene, drawnHeightMeters);

  function drawScene(canvas: SkCanvas, pose: CameraPose, lens: Lens): void {
    'worklet';
    drawWalkScene(canvas, pose, lens, scene, drawnHeightMeters);
  }

  function changeWallHeight(meters: number): void {
    setWallHeightMeters(meters);
    setHasWalls(true);
  }

  return (
    <CameraStage
      session={session}
      title={title}
      caption={<PositionCaption tracking={tracking} units={units} />}
      corner={<PositionPlan session={session} scene={scene} />}
      draw={drawScene}
    >
      <ControlRow
        panel={
          areSettingsOpen && (
            <WalkSettings
              tracking={tracking}
              units={units}
              wallHeightMeters={wallHeightMeters}
              onWallHeightChange={changeWallHeight}
            />
          )
        }
        start={<MovePad tracking={tracking} />}
        shutter={
          <ShutterButton
            label="Snapshot"
            progressTitle="Creating sheet"
            capture={capture}
            isDisabled={!canCapture}
          />
        }
        end={
          <FloatingBar isVertical style={styles.buttons}>
            <IconButton
              icon="tune-variant"
              label="Walk settings"
              isSelected={areSettingsOpen}
              onPress={() => setAreSettingsOpen(!areSettingsOpen)}
            />
            <IconButton
              icon="wall"
              label="Walls"
              isSelected={hasWalls}
              isDisabled={scene.walls.length === 0}
              onPress={() => setHasWalls(!hasWalls)}
            />
            <IconButton
              icon="crosshairs-gps"
              label="Re-center"
              onPress={() => tracking.setState(recenterScene)}
            />
          </FloatingBar>
        }
      />
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 2 },
});
