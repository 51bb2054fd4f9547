import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {ActionButton, AppText, GradientCard} from '../../../components/ui';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors} from '../../../theme';
import {getInitials} from '../../../utils/names';
import {isNext} from '../../../utils/rotation';
import BannerContent from './BannerContent';
import FirstAvailableText from './FirstAvailableText';
import {useCarryOverLabel} from './useCarryOverLabel';

interface Props {
  rotation: RotationEntry[];
}

const NextUpCard = ({rotation}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const nextEntry = rotation.find(isNext);
  const carryOverLabel = useCarryOverLabel(nextEntry);

  return (
    <GradientCard gradient={nextEntry ? 'brand' : 'waiting'}>
      {nextEntry ? (
        <BannerContent
          badge={getInitials(nextEntry.displayName)}
          eyebrow={t('board.nextUp.label')}
          title={nextEntry.displayName}>
          {carryOverLabel && (
            <AppText variant="row" color={colors.onGradient}>
              {carryOverLabel}
            </AppText>
          )}
        </BannerContent>
      ) : (
        <BannerContent badge={Hourglass} title={t('board.nextUp.nobody')}>
          <FirstAvailableText rotation={rotation} color={colors.onGradient} />
        </BannerContent>
      )}
      {isManager && (
        <ActionButton
          variant="onGradient"
          icon={Plus}
          label={t('assign.title')}
          onPress={() => navigation.navigate('Assign')}
        />
      )}
    </GradientCard>
  );
};

export default NextUpCard;
