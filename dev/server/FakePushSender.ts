import type { PushSender } from '../../server/push/pushSender';

type SendOutcome = 'succeed' | 'fail' | 'timeout';

interface PushMessage {
  targets: string[];
  title: string;
  body: string;
}

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  attemptCount = 0;
  private queuedOutcomes: SendOutcome[] = [];

  /** Sets the outcomes of the next attempts, in order. Later attempts succeed. */
  queueOutcomes(...outcomes: SendOutcome[]): void {
    this.queuedOutcomes = outcomes;
  }

  send(targets: string[], title: string, body: string): Promise<void> {
    this.attemptCount += 1;
    switch (this.queuedOutcomes.shift() ?? 'succeed') {
      case 'fail':
        return Promise.reject(new Error('FakePushSender outcome is "fail"'));
      case 'timeout':
        return new Promise(() => undefined);
      case 'succeed':
        this.sentMessages.push({ targets, title, body });
        return Promise.resolve();
    }
  }
}
