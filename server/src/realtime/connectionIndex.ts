import type {LiveConnection} from './liveConnection.js';

/** Finds connections by one field of their caller. */
export class ConnectionIndex {
  private readonly connectionsByKey = new Map<string, LiveConnection[]>();

  constructor(private readonly field: 'sessionId' | 'userId') {}

  get(key: string): LiveConnection[] {
    return this.connectionsByKey.get(key) ?? [];
  }

  add(connection: LiveConnection): void {
    const key = connection.caller[this.field];
    this.connectionsByKey.set(key, [...this.get(key), connection]);
  }

  remove(connection: LiveConnection): void {
    const key = connection.caller[this.field];
    const remaining = this.get(key).filter(other => other !== connection);
    if (remaining.length > 0) {
      this.connectionsByKey.set(key, remaining);
    } else {
      this.connectionsByKey.delete(key);
    }
  }
}
