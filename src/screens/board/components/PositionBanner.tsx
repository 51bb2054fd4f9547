import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {ActionButton, AppText, GradientCard} from '../../../components/ui';
import {selectOwnEntry, selectOwnTurn} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors} from '../../../theme';
import BannerContent from '../../shared/rotation/BannerContent';
import AvailableBanner from './AvailableBanner';
import BreakBanner from './BreakBanner';
import TurnBanner from './TurnBanner';

interface Props {
  rotation: RotationEntry[];
  onExplain: (membershipId: string) => void;
}

/** Shows the signed-in technician's position or status. */
const PositionBanner = ({rotation, onExplain}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entry = useAppSelector(selectOwnEntry);
  const turn = useAppSelector(selectOwnTurn);

  if (!entry) {
    return (
      <GradientCard gradient="waiting">
        <BannerContent badge={Clock} title={t('board.banner.off')}>
          <AppText variant="secondary" color={colors.onGradient}>
            {t('board.banner.offHint')}
          </AppText>
        </BannerContent>
        <ActionButton
          variant="onGradient"
          label={t('board.goToClock')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Clock'})}
        />
      </GradientCard>
    );
  }
  if (turn) {
    return <TurnBanner entry={entry} turn={turn} />;
  }
  if (entry.openBreak) {
    return <BreakBanner entry={entry} endAt={entry.openBreak.scheduledEndAt} />;
  }
  return (
    <AvailableBanner
      entry={entry}
      rotation={rotation}
      onPress={() => onExplain(entry.membershipId)}
    />
  );
};

export default PositionBanner;
