import type {Membership} from '../../api/generatedApi';
import {selectLastUpdateAt} from '../../redux/connection/selectors';
import {useAppSelector} from '../../redux/store';

/** Compares with the server time of the last heartbeat, so it needs no timer. */
export function useIsInviteExpired({inviteExpiresAt}: Membership): boolean {
  return useAppSelector(state => {
    const serverTime = selectLastUpdateAt(state);
    return !!inviteExpiresAt && !!serverTime && inviteExpiresAt <= serverTime;
  });
}
