export interface NetworkMonitor {
  /** Calls `listener` on each transition from offline to online. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void;
}
