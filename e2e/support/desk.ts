import {expect} from '@playwright/test';
import {getButton} from './phone.js';

export async function openTurnSheet(page) {
  await getButton(page, 'Turn sheet').click();
  await expect(getButton(page, /Full history/)).toContainText('·');
}

export function getSheetRow(page, displayName) {
  return page.getByTestId('turn-sheet-row').filter({hasText: displayName});
}

export function getWaitingCustomer(page, customerLabel) {
  return page
    .getByTestId('waiting-customer')
    .filter({hasText: customerLabel, visible: true});
}
