import { useState, type ReactElement } from 'react';

import type { TextPrompt } from '@/storage/feedback/feedbackStore';
import { getErrorMessage } from '@/utils/UserFacingError';

import { AppDialog } from './AppDialog';
import { Button } from './Button';
import { TextField } from './TextField';

interface TextPromptDialogProps {
  prompt: TextPrompt;
  onClose: () => void;
}

export function TextPromptDialog({ prompt, onClose }: TextPromptDialogProps): ReactElement {
  const [text, setText] = useState(prompt.initialText);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function submitText(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    try {
      await prompt.onSubmit(text);
      onClose();
    } catch (cause) {
      setError(getErrorMessage(cause, "Couldn't save this."));
      setIsBusy(false);
    }
  }

  function closeIfUnchanged(): void {
    if (text === prompt.initialText) onClose();
  }

  return (
    <AppDialog
      title={prompt.title}
      onDismiss={closeIfUnchanged}
      actions={
        <>
          <Button variant="link" label="Cancel" onPress={onClose} />
          <Button variant="link" label={prompt.submitLabel} onPress={submitText} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={prompt.label}
        value={text}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </AppDialog>
  );
}
