export interface Connectivity {
  /** A hint to retry. The event may never fire, so nothing waits for it. Returns a function that unsubscribes. */
  onReconnect(listener: () => void): () => void;
}
