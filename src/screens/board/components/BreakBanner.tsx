import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import {
  type RotationEntry,
  useEndBreakMutation,
} from '../../../api/generatedApi';
import {ActionButton, AppText, GradientCard} from '../../../components/ui';
import {useIsSettled} from '../../../hooks/useIsSettled';
import {useRunAction} from '../../../hooks/useRunAction';
import {colors} from '../../../theme';
import {formatStopwatch} from '../../../utils/time';
import LiveText from '../../shared/live/LiveText';
import BannerContent from '../../shared/rotation/BannerContent';

interface Props {
  entry: RotationEntry;
  endAt: string;
}

const BreakBanner = ({entry, endAt}: Props) => {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [endBreak] = useEndBreakMutation();
  // An overdue break starts on Finish, and its button appears where Finish was.
  const isSettled = useIsSettled(true);

  return (
    <GradientCard gradient="break">
      <BannerContent badge={Coffee} title={t('board.banner.onBreak')}>
        <LiveText
          variant="section"
          color={colors.onGradient}
          getText={nowMs =>
            t('board.banner.breakLeft', {
              time: formatStopwatch(Date.parse(endAt) - nowMs),
            })
          }
        />
        <AppText variant="secondary" color={colors.onGradient}>
          {t('board.banner.breakReturn', {position: entry.returnPosition})}
        </AppText>
      </BannerContent>
      <ActionButton
        variant="onGradient"
        label={t('clock.endBreak')}
        isDisabled={!isSettled}
        onPress={() => runAction(endBreak())}
      />
    </GradientCard>
  );
};

export default BreakBanner;
