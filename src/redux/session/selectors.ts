import type {RootState} from '../store';

export const selectToken = (state: RootState) => state.session.token;

export const selectAccount = (state: RootState) => state.session.account;

export const selectShop = (state: RootState) =>
  state.session.account?.shop ?? null;

const selectMembership = (state: RootState) =>
  state.session.account?.membership ?? null;

export const selectMembershipId = (state: RootState) =>
  selectMembership(state)?.id;

export const selectIsManager = (state: RootState) =>
  selectMembership(state)?.role === 'manager';

export const selectSignOutReason = (state: RootState) =>
  state.session.signOutReason;

export const selectHasAccountLoadFailed = (state: RootState) =>
  state.session.hasAccountLoadFailed;

/** Determines the branch that the root navigator mounts. */
export function selectSessionPhase({session}: RootState) {
  if (session.isRestored && !session.token) {
    return 'signedOut';
  }
  if (!session.isRestored || !session.account) {
    return 'loading';
  }
  if (!session.account.shop) {
    return 'noShop';
  }
  return session.account.shop.active ? 'inShop' : 'shopInactive';
}
