import type {
  AddWaitlistEntryRequest,
  WaitlistEntry,
} from '../../api/generatedApi';
import type {CustomerValues} from '../shared/assignment/CustomerFields';

export interface WaitlistValues extends CustomerValues {
  serviceId: string;
  /** Empty if any technician may take the customer. */
  requestedId: string;
}

export function getWaitlistValues(entry?: WaitlistEntry): WaitlistValues {
  return {
    serviceId: entry?.serviceId ?? '',
    source: entry?.source ?? 'walk_in',
    requestedId: entry?.requestedMembershipId ?? '',
    customerLabel: entry?.customerLabel ?? '',
    note: entry?.note ?? '',
  };
}

/** The form keeps `requestedId` while it is hidden for a walk-in, so it is dropped here. */
export function buildWaitlistRequest({
  requestedId,
  ...values
}: WaitlistValues): AddWaitlistEntryRequest {
  const isRequested = values.source !== 'walk_in' && requestedId !== '';
  return {...values, requestedMembershipId: isRequested ? requestedId : null};
}
