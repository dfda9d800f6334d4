import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();
  private readonly disconnectListeners = new Set<() => void>();

  onReconnect(listener: () => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  onDisconnect(listener: () => void) {
    this.disconnectListeners.add(listener);
    return () => {
      this.disconnectListeners.delete(listener);
    };
  }

  emitDisconnect() {
    this.disconnectListeners.forEach(listener => listener());
  }

  emitReconnect() {
    this.listeners.forEach(listener => listener());
  }
}
