import {
  buildAccount,
  buildBoard,
  buildManagerAccount,
  buildOffDutyRecord,
} from '../support/builders';
import {createServer, press, renderApp} from '../support/renderApp';

export const GRACE = buildManagerAccount().membership;

export const GRACE_RECORD = buildOffDutyRecord({
  membershipId: GRACE.id,
  displayName: GRACE.displayName,
});

export const TIME_ZONES = [
  {
    name: 'America/Los_Angeles',
    longName: 'Pacific Time',
    countryName: 'United States',
    mainCities: ['Los Angeles', 'San Jose'],
    aliases: ['US/Pacific'],
    offsetMin: -480,
  },
  {
    name: 'America/Chicago',
    longName: 'Central Time',
    countryName: 'United States',
    mainCities: ['Chicago', 'Houston'],
    aliases: [],
    offsetMin: -360,
  },
  {
    name: 'Asia/Ho_Chi_Minh',
    longName: 'Indochina Time',
    countryName: 'Vietnam',
    mainCities: ['Ho Chi Minh City', 'Da Nang'],
    aliases: ['Asia/Saigon'],
    offsetMin: 420,
  },
];

/** Defaults to Mai, an active technician with an account. */
export function buildMember(values = {}) {
  return buildAccount({membership: values}).membership;
}

/** Starts the app as Grace, with `otherStaff` beside her, and opens the Manage tab. */
export async function renderManageTab({
  otherStaff = [],
  board = {},
  ...options
} = {}) {
  const server = createServer({
    account: buildManagerAccount(),
    board: buildBoard({offDuty: [GRACE_RECORD], ...board}),
  });
  server.respond('GET /staff', [GRACE, ...otherStaff]);
  server.respond('GET /time-zones', TIME_ZONES);
  const app = await renderApp({server, ...options});
  await press(/Manage|Quản lý/, 'tab');
  return app;
}
