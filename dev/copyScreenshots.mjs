/** Copies the screenshots that the README shows from the output of the end-to-end tests. */
import {cpSync} from 'node:fs';

const NAMES = [
  'board-next',
  'board-why',
  'board-manager',
  'clock-working',
  'today-full-day',
  'timesheets-week',
  'desk-tablet',
];

for (const name of NAMES) {
  cpSync(`build/screenshots/${name}.png`, `docs/images/${name}.png`);
}
