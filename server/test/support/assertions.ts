import {expect} from 'vitest';
import {getBoard} from './builders.js';

export async function expectError(request, status, code) {
  const response = await request;
  expect([response.status, response.body.code]).toEqual([status, code]);
  return response.body;
}

export async function expectFieldIssues(request, fields) {
  const error = await expectError(request, 400, 'VALIDATION_FAILED');
  expect(error.fields).toEqual(fields);
}

/** Asserts that `request`, which is not yet sent, fails with `code` and leaves the board unchanged. */
export async function expectRefusal(shop, request, code) {
  const board = await getBoard(shop);
  const {body} = await request;
  expect(body.code).toBe(code);
  expect(await getBoard(shop)).toEqual(board);
  return body;
}
