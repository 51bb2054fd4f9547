import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {AppText, GradientCard, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors} from '../../../theme';
import {isNext} from '../../../utils/rotation';
import {joinDetails} from '../../../utils/text';
import {getMinutesSince} from '../../../utils/time';
import LiveText from '../../shared/live/LiveText';
import BannerContent from '../../shared/rotation/BannerContent';
import {usePositionTexts} from '../../shared/rotation/usePositionTexts';

interface Props {
  entry: RotationEntry;
  rotation: RotationEntry[];
  onPress: () => void;
}

const AvailableBanner = ({entry, rotation, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {describeLead, describeAhead} = usePositionTexts();
  const badge = `#${entry.position}`;

  function getLeadText(nowMs: number): string {
    const freeMin = getMinutesSince(entry.availableSince, nowMs);
    return joinDetails(
      describeLead(rotation),
      freeMin > 0 && t('board.freeFor', {duration: formatDuration(freeMin)}),
    );
  }

  return (
    <Touchable accessibilityHint={t('board.banner.whyHint')} onPress={onPress}>
      <GradientCard gradient={isNext(entry) ? 'brand' : 'waiting'}>
        {isNext(entry) ? (
          <BannerContent badge={badge} title={t('board.banner.next')}>
            <LiveText
              variant="secondary"
              color={colors.onGradient}
              getText={getLeadText}
            />
          </BannerContent>
        ) : (
          <BannerContent
            badge={badge}
            title={t('board.banner.ahead', {count: entry.position - 1})}>
            <AppText variant="secondary" color={colors.onGradient}>
              {describeAhead(entry, rotation)}
            </AppText>
          </BannerContent>
        )}
      </GradientCard>
    </Touchable>
  );
};

export default AvailableBanner;
