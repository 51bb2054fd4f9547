import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShiftRecord} from '../../../api/generatedApi';
import {AppText, useAnnouncement} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, sizes, spacing, tones} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import type {ShiftFormState} from '../useShiftForm';

interface Props {
  form: ShiftFormState;
  shift?: ShiftRecord;
}

/** Shows the hours that result from the edits, or why they are unavailable. */
const HoursPreview = ({
  form: {previewStatus, preview, draft, hasEdits},
  shift,
}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const result = previewStatus === 'valid' ? preview : undefined;
  const hoursText =
    result &&
    t(`timesheets.preview.${draft.clockOutAt ? 'worked' : 'workedSoFar'}`, {
      duration: formatDuration(result.workedMin),
    });
  useAnnouncement(hasEdits ? hoursText : undefined);

  if (!result) {
    return (
      <View style={styles.preview}>
        <AppText
          variant="secondary"
          color={
            previewStatus === 'invalid' ? colors.error : colors.textSecondary
          }>
          {t(
            `timesheets.preview.${previewStatus === 'valid' ? 'loading' : previewStatus}`,
          )}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible style={styles.preview}>
      <AppText variant="heading">{hoursText}</AppText>
      <AppText variant="secondary">
        {joinDetails(
          t('timesheets.breakTotal', {
            duration: formatDuration(result.breakMin),
          }),
          shift &&
            hasEdits &&
            t('timesheets.preview.before', {
              duration: formatDuration(shift.workedMin),
            }),
        )}
      </AppText>
      {result.attentionReason === 'longer_than_16_hours' && (
        <AppText variant="label" color={tones.warning.text}>
          {t('timesheets.attention.longer_than_16_hours')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
});

export default HoursPreview;
