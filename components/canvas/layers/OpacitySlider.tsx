import { useEffect, type ReactElement } from 'react';

import { Slider } from '@/components/ui/Slider';
import type { Operation } from '@/core/document/operations';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';

interface OpacitySliderProps {
  label: string;
  /** The committed opacity. */
  value: number;
  createOperation: (opacity: number) => Operation;
}

/** Shows a drag on the canvas as a draft, and commits it as one undo step. */
export function OpacitySlider({ label, value, createOperation }: OpacitySliderProps): ReactElement {
  const { editor } = useCanvasSession();
  useEffect(() => () => editor.cancelDraft(), [editor]);

  function replaceDraft(opacity: number): void {
    editor.cancelDraft();
    if (opacity !== value) editor.applyDraft([createOperation(opacity)]);
  }

  return (
    <Slider
      label={label}
      caption="Opacity"
      value={value}
      min={0}
      max={100}
      formatValue={String}
      onChange={replaceDraft}
      onCommit={(opacity) => {
        replaceDraft(opacity);
        editor.commitDraft();
      }}
    />
  );
}
