import type {Clock} from '../src/context.js';
import {addMinutes} from '../src/domain/time.js';

/** A clock that changes only when it is set or advanced. */
export class ManualClock implements Clock {
  private instant: Date;

  constructor(instant: string | Date) {
    this.instant = new Date(instant);
  }

  now(): Date {
    return this.instant;
  }

  set(instant: string | Date): void {
    this.instant = new Date(instant);
  }

  advanceMinutes(minutes: number): void {
    this.instant = addMinutes(this.instant, minutes);
  }
}
