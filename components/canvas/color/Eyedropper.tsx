import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { createEyedropperTool } from '@/core/tools/eyedropperTool';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { readColorAt } from '@/hooks/palettes/readColors';

/** Takes the canvas's gestures while it is mounted. `onPick` must keep its identity. */
export function Eyedropper({ onPick }: { onPick: (color: string) => void }): ReactElement {
  const app = useApp();
  const tool = useMemo(
    () =>
      createEyedropperTool((point, context) =>
        readColorAt(app, point, context).then(onPick, (error: unknown) =>
          app.feedback.showError(error, "Couldn't read that color."),
        ),
      ),
    [app, onPick],
  );
  useCanvasTool(tool);
  return <AppText color="textMuted">Touch the drawing, slide to a color, and lift.</AppText>;
}
