export interface PushMessage {
  pushId: string;
  title: string;
  body: string;
  /** The id of the record that a tap opens, such as `{ eventId }`. */
  data: Record<string, string>;
  /** An urgent message uses the alarm channel on Android and is time-sensitive on iOS. */
  isUrgent: boolean;
}

export interface PushSender {
  sendPushMessages(messages: PushMessage[]): Promise<void>;
}
