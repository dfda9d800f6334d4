import type { PushGateway, PushMessage } from '../../src/services/PushGateway';
import { FakeSystemNotifications } from './FakeSystemNotifications';

/** Delivers scripted messages locally. */
export class FakePushGateway extends FakeSystemNotifications implements PushGateway {
  registeredToken: string | null = null;
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();

  register(token: string) {
    this.registeredToken = token;
  }

  unregister() {
    this.registeredToken = null;
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.messageHandlers.add(handler);
    return () => {
      this.messageHandlers.delete(handler);
    };
  }

  emitMessages(...messages: PushMessage[]) {
    messages.forEach(message => this.messageHandlers.forEach(handler => handler(message)));
  }
}
