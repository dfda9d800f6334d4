export interface NetworkMonitor {
  /** Calls `listener` on each transition from offline to online. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void;
  /** As onReconnect, for each transition from online to offline. */
  onDisconnect(listener: () => void): () => void;
}
