import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();

  onReconnect(listener: () => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitReconnect() {
    this.listeners.forEach(listener => listener());
  }
}
