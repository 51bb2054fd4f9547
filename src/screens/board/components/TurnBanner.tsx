import BellRing from 'lucide-react-native/icons/bell-ring';
import Brush from 'lucide-react-native/icons/brush';
import {useTranslation} from 'react-i18next';
import type {RotationEntry, Turn} from '../../../api/generatedApi';
import {AppText, GradientCard, Touchable} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {myTurnOpened} from '../../../redux/board/slice';
import {useAppDispatch} from '../../../redux/store';
import {colors} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {formatStopwatch} from '../../../utils/time';
import LiveText from '../../shared/live/LiveText';
import BannerContent from '../../shared/rotation/BannerContent';
import TurnButton from './TurnButton';

interface Props {
  entry: RotationEntry;
  turn: Turn;
}

const TurnBanner = ({entry, turn}: Props) => {
  const {t} = useTranslation();
  const {formatMinutes} = useFormatters();
  const dispatch = useAppDispatch();
  const service = useBoardLookups().getService(turn.serviceId);
  const {startedAt} = turn;

  function getReturnText(nowMs: number): string {
    const {autoBreakDueAt, returnPosition: position} = entry;
    if (autoBreakDueAt && Date.parse(autoBreakDueAt) <= nowMs) {
      return t('board.banner.breakAfterTurn');
    }
    return position === 1
      ? t('board.banner.returnNext')
      : t('board.banner.returnAt', {position});
  }

  return (
    <GradientCard gradient={startedAt ? 'working' : 'brand'}>
      <Touchable onPress={() => dispatch(myTurnOpened(turn.id))}>
        {startedAt ? (
          <BannerContent
            badge={Brush}
            eyebrow={turn.customerLabel}
            title={service.name}>
            <LiveText
              variant="section"
              color={colors.onGradient}
              getText={nowMs =>
                t('board.banner.elapsed', {
                  elapsed: formatStopwatch(nowMs - Date.parse(startedAt)),
                  duration: formatMinutes(service.durationMin),
                })
              }
            />
            <LiveText
              variant="secondary"
              color={colors.onGradient}
              getText={getReturnText}
            />
          </BannerContent>
        ) : (
          <BannerContent badge={BellRing} title={t('board.banner.yourTurn')}>
            <AppText variant="row" color={colors.onGradient}>
              {joinDetails(service.name, turn.customerLabel)}
            </AppText>
            {!!turn.note && (
              <AppText
                variant="secondary"
                color={colors.onGradient}
                numberOfLines={2}>
                {turn.note}
              </AppText>
            )}
          </BannerContent>
        )}
      </Touchable>
      <TurnButton turn={turn} variant="onGradient" />
    </GradientCard>
  );
};

export default TurnBanner;
