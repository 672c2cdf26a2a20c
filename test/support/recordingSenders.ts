/** Stands in for a `Mailer`, `SmsSender` or `PushSender`, and records what it accepts. */
export interface RecordingSender<Message> {
  sent: Message[];
  /** Runs before a message is recorded. Replace it to refuse or to hang. */
  handOver: (message: Message) => Promise<void>;
  send(message: Message): Promise<void>;
}

export function createRecordingSender<Message>(
  handOver: (message: Message) => Promise<void> = () => Promise.resolve(),
): RecordingSender<Message> {
  const sender: RecordingSender<Message> = {
    sent: [],
    handOver,
    async send(message) {
      await sender.handOver(message);
      sender.sent.push(message);
    },
  };
  return sender;
}
