import type { ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { parseName } from '@/core/document/names';
import { STAMP_TITLES } from '@/core/tools/stampTool';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';

const CHOICES = STAMP_TITLES.map((title) => ({ value: title, label: title }));

interface StampPanelProps {
  title: string;
  onSelect: (title: string) => void;
}

export function StampPanel({ title, onSelect }: StampPanelProps): ReactElement {
  const { feedback } = useApp();
  const { closePanel } = useCanvasControls();

  function selectTitle(nextTitle: string): void {
    onSelect(nextTitle);
    closePanel();
  }

  function requestTitle(): void {
    feedback.requestText({
      title: 'Your own stamp',
      label: 'Wording',
      initialText: title,
      submitLabel: 'Use',
      onSubmit: (text) => selectTitle(parseName('stamp', text)),
    });
  }

  return (
    <Panel title="Stamp">
      <ChoiceChips label="Wording" choices={CHOICES} value={title} onChange={selectTitle} />
      <Button variant="link" icon="pencil-outline" label="Write your own" onPress={requestTitle} />
    </Panel>
  );
}
