import type {LocationProblem} from '../../../hooks/useLocationFix';
import ClockInErrorCard from './ClockInErrorCard';
import LocationProblemCard from './LocationProblemCard';

interface Props {
  problem: LocationProblem | null;
  error: unknown;
  onRecheck: (problem: LocationProblem | null) => void;
}

/** Explains why the last clock-in failed, if it did. */
const ClockInProblem = ({problem, error, onRecheck}: Props) =>
  problem ? (
    <LocationProblemCard problem={problem} onRecheck={onRecheck} />
  ) : (
    !!error && <ClockInErrorCard error={error} />
  );

export default ClockInProblem;
