import {expect} from '@playwright/test';
import {getButton} from './phone.js';

/** The label of a row reads "Position 1, Mai, you, 2 turns, Next". */
export function getRotationRow(page, displayName) {
  return page.getByTestId('rotation-row').filter({hasText: displayName});
}

export function expectRotation(page, displayNames) {
  return expect(page.getByTestId('rotation-row')).toContainText(displayNames);
}

export async function openAssignForm(page, serviceName = 'Gel Manicure') {
  await getButton(page, 'Assign a turn').click();
  await page.getByRole('radio', {name: serviceName}).click();
}

/** The usual assignment: three taps from the manager's Board. */
export async function assignFromBoard(page, shortName, serviceName?) {
  await openAssignForm(page, serviceName);
  await getButton(page, `Assign to ${shortName}`).click();
  await expect(page.getByText(`Assigned to ${shortName}`)).toBeVisible();
}
