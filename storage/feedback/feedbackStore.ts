import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/utils/UserFacingError';

export interface Message {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** "Cancel" by default. Null leaves only the confirming button. */
  readonly cancelLabel?: string | null;
  readonly isDestructive?: boolean;
}

export interface TextPrompt {
  readonly title: string;
  readonly label: string;
  readonly initialText: string;
  readonly submitLabel: string;
  /** When it throws, the dialog stays open with the text, and shows the error beside the field. */
  readonly onSubmit: (text: string) => void | Promise<unknown>;
}

export interface FeedbackState {
  readonly message: Message | null;
  readonly confirmation: (Confirmation & { readonly resolve: (answer: boolean) => void }) | null;
  readonly prompt: TextPrompt | null;
  /** From the screen's edges. The focused screen sets them when its controls need the room. */
  readonly snackbarInsets: Readonly<Record<'left' | 'right' | 'bottom', number>> | null;
}

/** The app's snackbar and simple dialogs, which FeedbackHost displays. */
export interface Feedback {
  readonly store: StoreApi<FeedbackState>;
  showMessage(message: Message): void;
  /** `summary` says what failed, such as "Couldn't rename the sheet." */
  showError(error: unknown, summary: string): void;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  requestText(prompt: TextPrompt): void;
}

export function createFeedback(): Feedback {
  const store = createStore<FeedbackState>(() => ({
    message: null,
    confirmation: null,
    prompt: null,
    snackbarInsets: null,
  }));
  return {
    store,
    showMessage: (message) => store.setState({ message }),
    showError: (error, summary) =>
      store.setState({ message: { text: getErrorMessage(error, summary) } }),
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        store.getState().confirmation?.resolve(false);
        store.setState({ confirmation: { ...confirmation, resolve } });
      }),
    requestText: (prompt) => store.setState({ prompt }),
  };
}
