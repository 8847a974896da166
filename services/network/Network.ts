export interface Network {
  /** Calls `listener` when the device connects to a network. Returns the function that stops. */
  watchConnections(listener: () => void): () => void;
}
