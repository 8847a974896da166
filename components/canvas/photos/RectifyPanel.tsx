import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { findCornerProblem, getInitialCorners } from '@/core/rectification/quadrilateral';
import { createCornerTool, type WallSide } from '@/core/tools/cornerTool';
import { formatLength } from '@/core/units/formatLength';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import { useRectification } from '@/hooks/photos/useRectification';
import type { Underlay } from '@/types/document';

/** Takes the corners of a wall, then its width, then its height. */
export function RectifyPanel({ photo }: { photo: Underlay }): ReactElement {
  const { closePanel } = useCanvasControls();
  const units = useCanvasState(({ sheet }) => sheet.units);
  const isPhotoCurrent = useCanvasState(({ sheet }) => sheet.underlay === photo);
  const { createsSheet, progress, rectifyWall, cancelTask } = useRectification(photo);
  const [corners, setCorners] = useState(() => getInitialCorners(photo));
  const [side, setSide] = useState<WallSide | null>(null);
  const [width, setWidth] = useState(0);
  const photoPixelSize = photo.placement.scale;
  const problem = findCornerProblem(corners, photoPixelSize);

  useCanvasTool(
    useMemo(
      () =>
        createCornerTool({
          initialCorners: corners,
          photoPixelSize,
          highlightedSide: side,
          onChange: setCorners,
        }),
      [corners, photoPixelSize, side],
    ),
  );
  useRevealPoints(corners);
  // Undo can move or replace the photo, which leaves the corners on nothing.
  useEffect(() => {
    if (!isPhotoCurrent) closePanel();
  }, [isPhotoCurrent, closePanel]);

  function submitWidth(value: number): void {
    setWidth(value);
    setSide('height');
  }

  const backButton = side && (
    <IconButton
      icon="arrow-left"
      label="Previous step"
      color="textMuted"
      onPress={() => setSide(side === 'height' ? 'width' : null)}
    />
  );
  return (
    <Panel title="Rectify photo" actions={backButton}>
      {problem && <Notice text={problem} />}
      {side === null && (
        <>
          {!problem && (
            <AppText variant="caption" color="textMuted">
              Drag the four corners onto a rectangular wall whose size you know. Pinch to zoom in.
              {createsSheet &&
                ' The elevation becomes a new sheet, so your drawing here stays as it is.'}
            </AppText>
          )}
          <Button
            label="Enter size"
            isDisabled={problem !== null}
            onPress={() => setSide('width')}
          />
        </>
      )}
      {side === 'width' && (
        <LengthKeypad
          label="Real width of the wall"
          units={units}
          submitLabel="Next"
          onSubmit={submitWidth}
        />
      )}
      {side === 'height' && (
        <LengthKeypad
          label="Real height of the wall"
          units={units}
          result={{ label: 'Width', format: () => formatLength(width, units) }}
          submitLabel="Rectify"
          onSubmit={(height) => rectifyWall({ corners, width, height, units })}
        />
      )}
      {progress && (
        <ProgressDialog
          title="Rectifying photo"
          fraction={progress.fraction}
          onCancel={cancelTask}
        />
      )}
    </Panel>
  );
}
