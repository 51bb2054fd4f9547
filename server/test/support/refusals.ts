import {expect} from 'vitest';
import {getBoard} from './builders.js';

/** Asserts that `request`, which is not yet sent, fails with `code` and leaves the board unchanged. */
export async function expectRefusal(shop, request, code) {
  const board = await getBoard(shop);
  const {body} = await request;
  expect(body.code).toBe(code);
  expect(await getBoard(shop)).toEqual(board);
  return body;
}
