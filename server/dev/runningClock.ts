import type {Clock} from '../src/context.js';
import {MINUTE_MS} from '../src/domain/time.js';

/** A clock that runs in real time from a settable instant. */
export class RunningClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(instant: string | Date): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceMinutes(minutes: number): void {
    this.offsetMs += minutes * MINUTE_MS;
  }
}
