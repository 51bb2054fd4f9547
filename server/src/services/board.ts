import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {loadShopStateAt} from '../db/shopState.js';
import {buildBoard} from '../domain/board.js';
import type {Board} from '../schemas/board.js';

export async function getBoard(
  {db, clock}: Context,
  {shopId, timeZone}: {shopId: string; timeZone: string},
): Promise<Board> {
  const now = clock.now();
  return buildBoard(await loadShopStateAt(db, shopId, timeZone, now), now);
}

export async function getBoardVersion(
  db: Database,
  shopId: string,
): Promise<number> {
  const {boardVersion} = await db
    .selectFrom('shops')
    .select('boardVersion')
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
  return boardVersion;
}
