import type {Membership} from '../../api/generatedApi';

export type StaffAction =
  'promote' | 'demote' | 'deactivate' | 'reactivate' | 'withdraw' | 'remove';

/** A manager leaves her own shop by deleting her account, never from here. */
export function listStaffActions(
  member: Membership,
  isSelf: boolean,
): StaffAction[] {
  if (member.status === 'invited') {
    return ['withdraw'];
  }
  if (member.status === 'inactive') {
    return ['reactivate', 'remove'];
  }
  const actions: StaffAction[] = [];
  if (member.inviteCode) {
    actions.push('withdraw');
  }
  if (member.role === 'manager') {
    actions.push('demote');
  } else if (member.hasAccount) {
    actions.push('promote');
  }
  return isSelf ? actions : [...actions, 'deactivate', 'remove'];
}

export function canIssueSignInCode({
  status,
  role,
  hasAccount,
}: Membership): boolean {
  return status === 'active' && role === 'technician' && hasAccount;
}

export function canInvite({status, hasAccount}: Membership): boolean {
  return status !== 'inactive' && !hasAccount;
}
