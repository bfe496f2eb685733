export interface PushSender {
  /** Resolves when the message is accepted for delivery to each push target in `targets`. */
  send(targets: string[], title: string, body: string): Promise<void>;
}
