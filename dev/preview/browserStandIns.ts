import type {AppDependencies} from '../../src/types/dependencies';
import {SimulatedPhone} from '../standIns/simulatedPhone';
import {PHONE_STATE_KEY, TOKEN_KEY} from './storageKeys';

const DEV_SERVER_PORT = 4000;

export const apiUrl =
  new URLSearchParams(location.search).get('api') ??
  `http://${location.hostname}:${DEV_SERVER_PORT}`;

/** sessionStorage belongs to one tab, so each tab is a different phone. */
export const browserStandIns = {
  tokenStorage: {
    readToken: async () => sessionStorage.getItem(TOKEN_KEY),
    writeToken: async token => sessionStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
  },
  keyValueStorage: {
    getItem: async key => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async key => sessionStorage.removeItem(key),
  },
  networkStatus: {
    onChange(listener) {
      const controller = new AbortController();
      const {signal} = controller;
      addEventListener('online', () => listener(true), {signal});
      addEventListener('offline', () => listener(false), {signal});
      return () => controller.abort();
    },
  },
} satisfies Partial<AppDependencies>;

/** The panel and the phone frame share one phone state through sessionStorage. */
export function createStoredPhone(): SimulatedPhone {
  const readState = () =>
    JSON.parse(sessionStorage.getItem(PHONE_STATE_KEY) ?? '{}');
  const phone = new SimulatedPhone(readState());
  phone.subscribe(() =>
    sessionStorage.setItem(PHONE_STATE_KEY, JSON.stringify(phone.state)),
  );
  addEventListener('storage', ({key}) => {
    if (key === PHONE_STATE_KEY) {
      phone.update(readState());
    }
  });
  return phone;
}
