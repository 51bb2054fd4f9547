import {createHash} from 'node:crypto';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Context} from '../../context.js';
import {ApiError} from '../../errors.js';

const LIMITS = {
  password: {points: 10, duration: 15 * 60},
  signInCode: {points: 5, duration: 15 * 60},
  inviteCode: {points: 5, duration: 15 * 60},
  address: {points: 300, duration: 10 * 60},
};

type LimitName = keyof typeof LIMITS;

function createLimiter({pool}: Context, limitName: LimitName) {
  return new RateLimiterPostgres({
    ...LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** A digest fits the key column and keeps emails and addresses out of the table. */
function getKey(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

export async function countAttempt(
  context: Context,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limitName).consume(getKey(subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        'RATE_LIMITED',
        `The ${limitName} attempt limit is exceeded.`,
        {
          retryAfterSec: Math.ceil(error.msBeforeNext / 1000),
        },
      );
    }
    throw error;
  }
}

export async function resetAttempts(
  context: Context,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, limitName).delete(getKey(subject));
}

/**
 * Runs `attempt`, which returns undefined on failure. The attempt is counted first
 * and refunded on success, so concurrent attempts cannot exceed a limit.
 */
export async function limitFailedAttempts<Result>(
  context: Context,
  limitName: LimitName,
  {email, clientAddress}: {email: string; clientAddress: string},
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await countAttempt(context, 'address', clientAddress);
  await countAttempt(context, limitName, email);
  const result = await attempt();
  if (result !== undefined) {
    await createLimiter(context, 'address').reward(getKey(clientAddress));
    await createLimiter(context, limitName).reward(getKey(email));
  }
  return result;
}

/** The library stores expiry in system time, not in the time of `context.clock`. */
export async function deleteExpiredAttempts({db}: Context): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<', String(Date.now()))
    .execute();
}
