import Coffee from 'lucide-react-native/icons/coffee';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {limits} from '../../../api/generatedLimits';
import {
  AppText,
  Card,
  FormInput,
  Notice,
  Section,
} from '../../../components/ui';
import {spacing} from '../../../theme';
import {
  parseDurationMin,
  parseWholeNumber,
  type ShopFormValues,
} from '../shopForm';
import {useFormatBreakRule} from '../useFormatBreakRule';

const {breakAfterMin: AFTER_LIMITS, breakLengthMin: LENGTH_LIMITS} =
  limits.CreateShopRequest;

interface Props {
  control: Control<ShopFormValues>;
}

const BreakRuleFields = ({control}: Props) => {
  const {t} = useTranslation();
  const formatDuration = useFormatBreakRule();
  const [hours, minutes, length] = useWatch({
    control,
    name: ['breakAfterHours', 'breakAfterMinutes', 'breakLengthMin'],
  });
  const afterMin = parseDurationMin(hours, minutes);
  const lengthMin = parseWholeNumber(length);

  function validateDigits(text: string) {
    return Number.isNaN(parseWholeNumber(text))
      ? t('manage.breaks.notWhole')
      : undefined;
  }

  function validateRange(
    totalMin: number,
    {minimum, maximum}: {minimum: number; maximum: number},
  ) {
    return totalMin < minimum || totalMin > maximum
      ? t('manage.breaks.outOfRange', {
          minimum: formatDuration(minimum),
          maximum: formatDuration(maximum),
        })
      : undefined;
  }

  return (
    <Section title={t('manage.breaks.title')}>
      <Card>
        <AppText variant="row">{t('manage.breaks.after')}</AppText>
        <View style={styles.row}>
          <View style={styles.column}>
            <FormInput
              control={control}
              name="breakAfterHours"
              label={t('manage.breaks.hours')}
              validate={(text, {breakAfterMinutes}) =>
                validateDigits(text) ??
                validateRange(
                  parseDurationMin(text, breakAfterMinutes),
                  AFTER_LIMITS,
                )
              }
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
          <View style={styles.column}>
            <FormInput
              control={control}
              name="breakAfterMinutes"
              label={t('manage.breaks.minutes')}
              validate={validateDigits}
              dependentField="breakAfterHours"
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        </View>
        <FormInput
          control={control}
          name="breakLengthMin"
          label={t('manage.breaks.length')}
          validate={text =>
            validateDigits(text) ??
            validateRange(parseWholeNumber(text), LENGTH_LIMITS)
          }
          inputMode="numeric"
          selectTextOnFocus
        />
        {afterMin > 0 && lengthMin > 0 && (
          <Notice
            tone="info"
            icon={Coffee}
            message={t('manage.breaks.summary', {
              after: formatDuration(afterMin),
              length: formatDuration(lengthMin),
            })}
          />
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});

export default BreakRuleFields;
