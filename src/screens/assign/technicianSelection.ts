import type {Board, RotationEntry, TurnSource} from '../../api/generatedApi';
import {isAvailable, isNext} from '../../utils/rotation';

export interface TechnicianSelection {
  /** The technicians that the form lists. */
  candidates: RotationEntry[];
  /** The manager's choice if it is still a candidate, otherwise the server's proposal. */
  selectedEntry: RotationEntry | undefined;
  /** The available technicians above the proposal, who do not do the service. */
  skippedEntries: RotationEntry[];
  /** True if the manager chose a technician who is no longer a candidate. */
  isChosenUnavailable: boolean;
}

/** A customer with a request or an appointment can wait for a busy technician; a walk-in cannot. */
export function getTechnicianSelection(
  {rotation, services}: Board,
  values: {serviceId: string; chosenId: string; source: TurnSource},
): TechnicianSelection {
  const availableEntries = rotation.filter(isAvailable);
  const candidates = values.source === 'walk_in' ? availableEntries : rotation;
  const findCandidate = (id: string | null) =>
    candidates.find(entry => entry.membershipId === id);

  const service = services.find(({id}) => id === values.serviceId);
  const proposedEntry = service
    ? findCandidate(service.proposedMembershipId)
    : rotation.find(isNext);
  const chosenEntry = findCandidate(values.chosenId);
  const proposedPosition = proposedEntry?.position ?? Infinity;

  return {
    candidates,
    selectedEntry: chosenEntry ?? proposedEntry,
    skippedEntries: chosenEntry
      ? []
      : availableEntries.filter(({position}) => position < proposedPosition),
    isChosenUnavailable: values.chosenId !== '' && !chosenEntry,
  };
}
