import {screen, within} from '@testing-library/react-native';
import {press, typeText} from '../support/renderApp';
import {openTimesheets} from './support';

export const SAVE_ROUTE = 'PUT /shifts/shift';
export const PREVIEW_ROUTE = 'POST /shifts/preview';

export async function openEditor(options) {
  const app = await openTimesheets(options);
  await press(/Mai Nguyễn/);
  await press(/worked/);
  return app;
}

/** Returns the body of the last save request. */
export async function saveCorrection(server) {
  typeText('Reason', 'Checked with Mai');
  await press('Save correction');
  return server.getRequests(SAVE_ROUTE).at(-1).body;
}

export function getField(label) {
  return within(screen.getByTestId(label));
}
