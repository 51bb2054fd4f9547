import {
  selectServicesById,
  selectShortNamesById,
} from '../redux/board/selectors';
import {useAppSelector} from '../redux/store';

/** Covers the moment between a fetched turn and the board that lists its new service. */
const UNKNOWN_SERVICE = {name: '', colorHex: '', durationMin: 0};

/** Resolves the ids in turns and waitlist entries against the current board. */
export function useBoardLookups() {
  const services = useAppSelector(selectServicesById);
  const shortNames = useAppSelector(selectShortNamesById);
  return {
    getService: (serviceId: string) =>
      services.get(serviceId) ?? UNKNOWN_SERVICE,
    getShortName: (membershipId: string) => shortNames.get(membershipId) ?? '',
  };
}
