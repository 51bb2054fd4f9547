import type {LucideIcon} from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useTranslation} from 'react-i18next';
import ProblemCard from '../../../components/ProblemCard';
import {ActionButton} from '../../../components/ui';
import {
  findSettingsProblem,
  type LocationProblem,
} from '../../../hooks/useLocationFix';
import {useOnForeground} from '../../../hooks/useOnForeground';
import {useDependencies} from '../../../utils/dependenciesContext';

const ICONS: Record<LocationProblem, LucideIcon> = {
  denied: MapPinOff,
  servicesOff: LocateOff,
  approximate: Radar,
  noFix: Radar,
  stale: RotateCw,
  mocked: ShieldAlert,
};

const SETTINGS_PROBLEMS: LocationProblem[] = [
  'denied',
  'servicesOff',
  'approximate',
];

interface Props {
  problem: LocationProblem;
  /** Called on a return from the OS settings with the problem that remains, or null. */
  onRecheck: (problem: LocationProblem | null) => void;
}

const LocationProblemCard = ({problem, onRecheck}: Props) => {
  const {t} = useTranslation();
  const {device, location} = useDependencies();
  const isSettingsProblem = SETTINGS_PROBLEMS.includes(problem);

  useOnForeground(() => {
    if (isSettingsProblem) {
      findSettingsProblem(location, location.getPermission).then(onRecheck);
    }
  });

  return (
    <ProblemCard
      icon={ICONS[problem]}
      title={t(`clock.location.${problem}.title`)}
      message={t(`clock.location.${problem}.message`)}>
      {isSettingsProblem && (
        <ActionButton
          variant="secondary"
          size="small"
          icon={Settings}
          label={t('common.openSettings')}
          onPress={
            problem === 'servicesOff'
              ? location.openLocationSettings
              : device.openAppSettings
          }
        />
      )}
    </ProblemCard>
  );
};

export default LocationProblemCard;
