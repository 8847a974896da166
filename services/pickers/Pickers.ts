export interface PickedFile {
  readonly uri: string;
  readonly name: string;
  readonly byteCount: number | null;
}

/** Each method resolves to null when the user cancels. */
export interface Pickers {
  pickPhoto(): Promise<PickedFile | null>;
  takePhoto(): Promise<PickedFile | null>;
  pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null>;
}
