import {useState, useSyncExternalStore} from 'react';
import demoLogins from '../../server/dev/demoSalon/logins.json';
import {
  INITIAL_PHONE_STATE,
  type PhoneState,
  type SimulatedPhone,
} from '../standIns/simulatedPhone';
import {apiUrl} from './browserStandIns';
import {getSignedInEntries} from './storageKeys';

const {locationPermission, isLocationEnabled, fix, fixAgeMs, isFixMocked} =
  INITIAL_PHONE_STATE;
const AT_SHOP = {
  locationPermission,
  isLocationEnabled,
  fix,
  fixAgeMs,
  isFixMocked,
};

const LOCATIONS: Record<string, Partial<PhoneState>> = {
  'At the shop': {},
  '800 m away': {fix: {lat: 33.7388393, lng: -117.9576591, accuracy: 12}},
  'Low accuracy': {fix: {lat: 33.7456, lng: -117.9547, accuracy: 250}},
  'Permission denied': {locationPermission: 'denied'},
  'Approximate only': {locationPermission: 'approximate'},
  'Location off': {isLocationEnabled: false},
  'No fix': {fix: null},
  'Stale fix': {fixAgeMs: 600_000},
  'Mocked fix': {isFixMocked: true},
};

function findLocationName(state: PhoneState): string | undefined {
  return Object.keys(LOCATIONS).find(
    name =>
      JSON.stringify({...state, ...AT_SHOP, ...LOCATIONS[name]}) ===
      JSON.stringify(state),
  );
}

async function signIn(email: string): Promise<void> {
  const response = await fetch(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password: demoLogins.password}),
  });
  const {token, message} = await response.json();
  if (!response.ok) {
    throw new Error(message);
  }
  Object.assign(sessionStorage, getSignedInEntries(token));
  location.reload();
}

const PreviewPage = ({phone}: {phone: SimulatedPhone}) => {
  const state = useSyncExternalStore(phone.subscribe, () => phone.state);
  const [isTablet, setIsTablet] = useState(false);
  const [signInError, setSignInError] = useState('');

  return (
    <main className="preview">
      <iframe
        title="Turnbloom"
        className={isTablet ? 'tablet' : 'phone'}
        src={`?phone&api=${encodeURIComponent(apiUrl)}`}
      />
      <aside>
        <h1>Turnbloom preview</h1>
        <p>Each browser tab is a different phone.</p>

        <h2>Demo logins</h2>
        <p>
          Password: <code>{demoLogins.password}</code>
        </p>
        {demoLogins.accounts.map(({name, email, role}) => (
          <button
            key={email}
            onClick={() =>
              signIn(email).catch(error => setSignInError(String(error)))
            }>
            {name} · {role} <small>{email}</small>
          </button>
        ))}
        <p role="alert">{signInError}</p>

        <h2>Device</h2>
        <select
          aria-label="Location"
          value={findLocationName(state)}
          onChange={({target}) =>
            phone.update({...AT_SHOP, ...LOCATIONS[target.value]})
          }>
          {Object.keys(LOCATIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <label>
          <input
            type="checkbox"
            checked={isTablet}
            onChange={() => setIsTablet(!isTablet)}
          />
          Tablet size
        </label>

        <h2>Notifications</h2>
        {state.notifications.length === 0 && <p>None received yet.</p>}
        {state.notifications.map(({id, title, body, payload}) => (
          <button
            key={id}
            onClick={() => phone.update({tappedNotification: payload})}>
            {title} <small>{body}</small>
          </button>
        ))}
      </aside>
    </main>
  );
};

export default PreviewPage;
