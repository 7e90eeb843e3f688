import type { PushData } from '@patrol/domain/schemas/push';

export interface PushMessage {
  pushId: string;
  title: string;
  body: string;
  data: PushData;
  /** An urgent message uses the alarm channel on Android and is time-sensitive on iOS. */
  isUrgent: boolean;
}

/** A message that the push service accepted. Its receipt tells later whether Apple or Google did too. */
export interface PushTicket {
  pushId: string;
  receiptId: string;
}

export interface PushResult {
  tickets: PushTicket[];
  unregisteredPushIds: string[];
}

export interface PushSender {
  sendPushMessages(messages: PushMessage[]): Promise<PushResult>;
  /** Reads the tickets' receipts. */
  getUnregisteredPushIds(tickets: PushTicket[]): Promise<string[]>;
}
