import type { PushMessage, PushSender } from '../src/adapters/push-sender.ts';

export function createRecordingPushSender(): PushSender & { messages: PushMessage[] } {
  const messages: PushMessage[] = [];
  return {
    messages,
    async sendPushMessages(newMessages) {
      messages.push(...newMessages);
      return { tickets: [], unregisteredPushIds: [] };
    },
    getUnregisteredPushIds: async () => [],
  };
}
