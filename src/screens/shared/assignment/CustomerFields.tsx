import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TurnSource} from '../../../api/generatedApi';
import {limits} from '../../../api/generatedLimits';
import {AppText, FormInput, SegmentedControl} from '../../../components/ui';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';

export interface CustomerValues {
  source: TurnSource;
  customerLabel: string;
  note: string;
}

const SOURCES = ['walk_in', 'customer_request', 'appointment'] as const;

interface Props {
  /** Fields that depend on the source, shown directly below it. */
  children?: ReactNode;
}

/** The customer's part of a form. It reads `CustomerValues` from the enclosing `FormProvider`. */
const CustomerFields = ({children}: Props) => {
  const {t} = useTranslation();
  const shop = useAppSelector(selectShop);
  const {control} = useFormContext<CustomerValues>();
  const {field: source} = useController({control, name: 'source'});
  const isCountedBySource = {
    walk_in: true,
    customer_request: shop?.requestCountsAsTurn,
    appointment: shop?.appointmentCountsAsTurn,
  };

  return (
    <>
      <View style={styles.source}>
        <SegmentedControl
          label={t('assign.source')}
          options={SOURCES.map(value => ({
            value,
            label: t(`common.source.${value}`),
          }))}
          value={source.value}
          onChange={source.onChange}
        />
        {!isCountedBySource[source.value] && (
          <AppText variant="secondary">{t('assign.notCounted')}</AppText>
        )}
      </View>
      {children}
      <FormInput
        control={control}
        name="customerLabel"
        label={t('assign.customer')}
        placeholder={t('assign.customerPlaceholder')}
        limits={limits.AssignTurnRequest.customerLabel}
        hasCounter
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="note"
        label={t('assign.note')}
        placeholder={t('assign.notePlaceholder')}
        limits={limits.AssignTurnRequest.note}
        hasCounter
        multiline
      />
    </>
  );
};

const styles = StyleSheet.create({source: {gap: spacing.xs + spacing.xxs}});

export default CustomerFields;
