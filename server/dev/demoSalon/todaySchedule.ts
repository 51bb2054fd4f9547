import type {TurnSource} from '../../src/schemas/turn.js';
import type {MemberKey, ServiceKey} from './catalog.js';

/** The schedule is shifted so that this time of day is the moment of seeding. */
export const CURRENT_TIME = '14:41';

type ScheduledShift = [member: MemberKey, clockIn: string, clockOut?: string];

type ScheduledBreak = [member: MemberKey, start: string, end: string];

export type ScheduledTurn = [
  member: MemberKey,
  service: ServiceKey,
  customerLabel: string,
  start: string,
  end?: string,
  source?: TurnSource,
];

export const SHIFTS: ScheduledShift[] = [
  ['tina', '09:23'],
  ['linh', '09:45'],
  ['kim', '09:48'],
  ['hana', '09:52'],
  ['mai', '09:55'],
  ['rosa', '09:58'],
  ['amy', '10:05', '13:02'],
];

export const BREAKS: ScheduledBreak[] = [
  ['kim', '11:25', '11:55'],
  ['rosa', '12:44', '13:08'],
  ['hana', '12:50', '13:20'],
  ['linh', '13:05', '13:35'],
  ['mai', '13:57', '14:27'],
];

/** Five hours after Tina's clock-in. */
export const AUTO_BREAK_TIME = '14:23';

/** Every walk-in goes to the technician whom the rotation proposes. */
export const TURNS: ScheduledTurn[] = [
  ['tina', 'dipPowder', 'Carol', '09:40', '10:42'],
  [
    'kim',
    'acrylicFullSet',
    'Mrs. Alvarez',
    '10:00',
    '11:18',
    'customer_request',
  ],
  ['linh', 'dipPowder', 'Beth', '10:02', '11:02'],
  ['hana', 'gelManicure', 'Olivia', '10:11', '10:56'],
  ['mai', 'gelManicure', 'Nora', '10:20', '11:05'],
  ['rosa', 'spaPedicure', 'Chair 2', '10:34', '11:25'],
  ['amy', 'classicManicure', 'Joan', '10:40', '11:10'],
  ['tina', 'gelManicure', 'Emma', '11:15', '12:00'],
  ['hana', 'polishChange', 'Ruth', '11:30', '11:48'],
  ['linh', 'acrylicFullSet', 'Tasha', '11:35', '12:55'],
  ['mai', 'spaPedicure', 'Chair 1', '11:40', '12:45'],
  ['amy', 'gelPedicure', 'Chair 3', '11:44', '12:46'],
  ['rosa', 'spaPedicure', 'Chair 2', '11:52', '12:42'],
  ['kim', 'gelManicure', 'Sofia', '12:31', '13:18'],
  ['tina', 'spaPedicure', 'Chair 1', '12:58', '13:50'],
  ['rosa', 'polishChange', 'Lily', '13:10', '13:26'],
  ['hana', 'spaPedicure', 'Chair 3', '13:44', '14:34'],
  ['rosa', 'spaPedicure', 'Chair 4', '13:45', undefined, 'appointment'],
  ['kim', 'acrylicFullSet', 'Dana', '13:49'],
  ['linh', 'browWax', 'Maya', '14:09', '14:19'],
];
