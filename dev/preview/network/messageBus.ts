import { createEmitter, type Subscribe } from "../../../src/common/emitter";

export interface MessageBus<Message> {
  /** Delivers `message` asynchronously and in order to this tab and, unless `isTabLocal`, to the others. */
  send(message: Message, isTabLocal?: boolean): void;
  subscribe: Subscribe<Message>;
}

export function createMessageBus<Message>(name: string): MessageBus<Message> {
  const messages = createEmitter<Message>();
  const otherTabs = new BroadcastChannel(name);
  const thisTab = new MessageChannel();
  otherTabs.onmessage = thisTab.port2.onmessage = (event: MessageEvent<Message>) => messages.emit(event.data);
  return {
    send(message, isTabLocal = false) {
      thisTab.port1.postMessage(message);
      if (!isTabLocal) otherTabs.postMessage(message);
    },
    subscribe: messages.subscribe,
  };
}
