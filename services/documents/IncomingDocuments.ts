import type { PickedFile } from '@/services/pickers/Pickers';

export interface DocumentListener {
  onDocument(file: PickedFile): void;
  onError(error: unknown): void;
}

/** The files that other apps hand over with "Open in". */
export interface IncomingDocuments {
  /** The first listener also receives the file that launched the app. Returns the unsubscriber. */
  subscribe(listener: DocumentListener): () => void;
  /** Removes the app's temporary copy of a received, picked or captured file, and no original. Never rejects. */
  discard(file: Pick<PickedFile, 'uri'>): Promise<void>;
}
