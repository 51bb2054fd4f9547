import {isDeepStrictEqual} from 'node:util';

/** Returns the keys of `patch` whose values differ from those of `current`. */
export function getChangedFields<Patch extends object>(
  current: Record<keyof Patch, unknown>,
  patch: Patch,
): (keyof Patch)[] {
  const fields = Object.keys(patch) as (keyof Patch)[];
  return fields.filter(
    field => !isDeepStrictEqual(current[field], patch[field]),
  );
}
