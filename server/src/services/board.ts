import type {Context} from '../context.js';
import {loadShopState} from '../db/shopState.js';
import {buildBoard} from '../domain/board.js';
import {getBusinessDay} from '../domain/time.js';
import type {Board} from '../schemas/board.js';

export async function getBoard(
  {db, clock}: Context,
  {shopId, timeZone}: {shopId: string; timeZone: string},
): Promise<Board> {
  const now = clock.now();
  const state = await loadShopState(db, shopId, getBusinessDay(now, timeZone));
  return buildBoard(state, now);
}
