import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Shop} from '../../../api/generatedApi';
import {limits} from '../../../api/generatedLimits';
import {
  AppText,
  ChoiceRow,
  ListCard,
  Section,
  Stepper,
  SwitchRow,
} from '../../../components/ui';
import {spacing} from '../../../theme';

export type TurnRuleValues = Pick<
  Shop,
  | 'requestCountsAsTurn'
  | 'appointmentCountsAsTurn'
  | 'lateArrivalPolicy'
  | 'maxConcurrentAutoBreaks'
>;

const LATE_ARRIVAL_POLICIES = ['start_at_zero', 'start_at_minimum'] as const;
const INITIAL_BREAK_LIMIT = 2;

interface Props {
  control: Control<TurnRuleValues>;
}

const TurnRuleFields = ({control}: Props) => {
  const {t} = useTranslation();
  const {field: request} = useController({
    control,
    name: 'requestCountsAsTurn',
  });
  const {field: appointment} = useController({
    control,
    name: 'appointmentCountsAsTurn',
  });
  const {field: latePolicy} = useController({
    control,
    name: 'lateArrivalPolicy',
  });
  const {field: breakLimit} = useController({
    control,
    name: 'maxConcurrentAutoBreaks',
  });
  const isBreakLimited = breakLimit.value !== null;

  return (
    <>
      <Section title={t('desk.rules.counting')}>
        <ListCard>
          {[request, appointment].map(({name, value, onChange}) => (
            <SwitchRow
              key={name}
              title={t(`desk.rules.${name}.title`)}
              detail={t(`desk.rules.${name}.${value ? 'on' : 'off'}`)}
              value={value}
              onChange={onChange}
            />
          ))}
        </ListCard>
        <AppText variant="caption">{t('desk.rules.countingHint')}</AppText>
      </Section>
      <Section title={t('desk.rules.late')}>
        <ListCard role="radiogroup" aria-label={t('desk.rules.late')}>
          {LATE_ARRIVAL_POLICIES.map(policy => (
            <ChoiceRow
              key={policy}
              title={t(`desk.rules.${policy}.title`)}
              detail={t(`desk.rules.${policy}.detail`)}
              isSelected={policy === latePolicy.value}
              onPress={() => latePolicy.onChange(policy)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('desk.rules.breaks')}>
        <ListCard>
          <SwitchRow
            title={t('desk.rules.breakLimit.title')}
            detail={t(`desk.rules.breakLimit.${isBreakLimited ? 'on' : 'off'}`)}
            value={isBreakLimited}
            onChange={isOn =>
              breakLimit.onChange(isOn ? INITIAL_BREAK_LIMIT : null)
            }
          />
          {breakLimit.value !== null && (
            <View style={styles.stepper}>
              <Stepper
                label={t('desk.rules.breakLimit.label')}
                value={breakLimit.value}
                {...limits.UpdateShopRequest.maxConcurrentAutoBreaks}
                step={1}
                formatValue={count => t('desk.rules.people', {count})}
                onChange={breakLimit.onChange}
              />
            </View>
          )}
        </ListCard>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({stepper: {padding: spacing.md}});

export default TurnRuleFields;
