import type {z} from 'zod';
import type {Context} from '../context.js';
import {emailSchema} from '../schemas/auth.js';
import {idSchema} from '../schemas/common.js';
import {
  issueManagerSignInCode,
  listShops,
  setShopActive,
} from '../services/operator.js';

const USAGE = `Usage: npm run admin -- COMMAND

  list-shops               List each shop's id, status, name and managers
  activate-shop SHOP_ID    Let the shop's members use the app
  deactivate-shop SHOP_ID  Show "Shop account inactive" to its members
  sign-in-code EMAIL       Issue a password reset code for a manager`;

function parseArgument(
  schema: z.ZodType<string>,
  argumentName: string,
  values: string[],
): string {
  const {data} = schema.safeParse(values[0]);
  if (!data || values.length > 1) {
    throw new Error(`Expected one valid ${argumentName}.\n\n${USAGE}`);
  }
  return data;
}

/** A user chose `name`, so its control characters must not reach the terminal. */
function formatShop({
  id,
  name,
  active,
}: {
  id: string;
  name: string;
  active: boolean;
}): string {
  const status = active ? 'active' : 'inactive';
  return `${id}\t${status}\t${name.replace(/\p{Cc}/gu, ' ')}`;
}

/** Returns the text to print. Throws for an invalid command or argument. */
export async function runAdminCommand(
  context: Context,
  [command, ...values]: string[],
): Promise<string> {
  switch (command) {
    case 'list-shops': {
      const lines = (await listShops(context)).map(
        shop =>
          `${formatShop(shop)}\t${shop.managers.map(({email}) => email).join(', ')}`,
      );
      return lines.join('\n') || 'No shop exists.';
    }
    case 'activate-shop':
    case 'deactivate-shop': {
      const shopId = parseArgument(idSchema, 'SHOP_ID', values);
      return formatShop(
        await setShopActive(context, shopId, command === 'activate-shop'),
      );
    }
    case 'sign-in-code': {
      const email = parseArgument(emailSchema, 'EMAIL', values);
      const {signInCode, expiresAt} = await issueManagerSignInCode(
        context,
        email,
      );
      return `Sign-in code for ${email}: ${signInCode} (expires at ${expiresAt.toISOString()})`;
    }
    default:
      throw new Error(USAGE);
  }
}
