import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isApiFailure} from '../../../api/errors';
import ProblemCard from '../../../components/ProblemCard';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {formatRefusedDistance} from './distance';
import DistanceDrawing from './DistanceDrawing';

interface Props {
  error: unknown;
}

const ClockInErrorCard = ({error}: Props) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const shop = useAppSelector(selectShop);

  if (isApiFailure(error) && error.distanceM && error.radiusM) {
    const {distanceM, radiusM} = error;
    const distance = formatRefusedDistance(t, distanceM, radiusM);
    return (
      <ProblemCard
        icon={MapPinOff}
        title={t('clock.outOfZone.title', {distance})}
        message={t('clock.outOfZone.message', {radiusM, shop: shop?.name})}>
        <DistanceDrawing distance={distance} />
      </ProblemCard>
    );
  }
  switch (getErrorCode(error)) {
    case 'LOW_ACCURACY':
      return (
        <ProblemCard
          icon={Radar}
          title={t('clock.lowAccuracy.title')}
          message={t('clock.lowAccuracy.message')}
        />
      );
    case 'NO_CONNECTION':
      return (
        <ProblemCard
          icon={WifiOff}
          tone="warning"
          title={t('common.offline.title')}
          message={t('clock.offlineMessage')}
        />
      );
    default:
      return (
        <ProblemCard
          icon={CircleAlert}
          title={t('clock.clockInFailed')}
          message={getErrorMessage(error)}
        />
      );
  }
};

export default ClockInErrorCard;
