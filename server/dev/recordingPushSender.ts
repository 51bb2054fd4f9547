import type {PushSender} from '../src/context.js';
import type {PushPayload} from '../src/schemas/live.js';

export class RecordingPushSender implements PushSender {
  readonly messages: {token: string; payload: PushPayload}[] = [];

  async send(token: string, payload: PushPayload): Promise<void> {
    this.messages.push({token, payload});
  }
}
