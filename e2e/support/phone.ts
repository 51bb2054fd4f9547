import {expect} from '@playwright/test';
import {
  getSignedInEntries,
  PHONE_STATE_KEY,
} from '../../dev/preview/storageKeys.js';

const PHONE_VIEWPORT = {width: 390, height: 844};

export const TABLET_VIEWPORT = {width: 1180, height: 820};

const SAFE_AREA_INSETS = {top: 47, bottom: 24};

export async function openPhonePage(
  browser,
  serverUrl,
  {token, phoneState = {}, viewport = PHONE_VIEWPORT, onPageError, beforeLoad},
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    reducedMotion: 'reduce',
    // This differs from every shop's zone, so a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
  });
  const page = await context.newPage();
  page.on('pageerror', onPageError);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.addInitScript(
    entries => {
      // A reload is a cold start of the same phone, so existing storage is kept.
      if (sessionStorage.length === 0) {
        Object.assign(sessionStorage, entries);
      }
    },
    {
      [PHONE_STATE_KEY]: JSON.stringify(phoneState),
      ...(token && getSignedInEntries(token)),
    },
  );
  await beforeLoad?.(page);
  await page.goto(`${serverUrl}/?phone&api=${serverUrl}`);
  return page;
}

export function getPhoneState(page) {
  return page.evaluate(() => window.phone.state);
}

/** Changes OS settings and notifies the app, as returning from the Settings app does. */
export function updatePhone(page, changes) {
  return page.evaluate(values => {
    window.phone.update(values);
    document.dispatchEvent(new Event('visibilitychange'));
  }, changes);
}

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: typeof name === 'string'});
}

export function getSheet(page) {
  return page.getByRole('dialog');
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function waitUntilLive(page) {
  return expect(page.getByText('Live', {exact: true})).toBeVisible();
}
