import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WaitingCustomer} from '../../../api/generatedApi';
import {
  ActionButton,
  AppText,
  ServiceChip,
  Touchable,
} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {sizes, spacing, tones} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {getMinutesSince, getMinutesUntil} from '../../../utils/time';
import LiveText from '../live/LiveText';

interface Props {
  customer: WaitingCustomer;
  isEditable: boolean;
  isAssignDisabled: boolean;
  onPress: () => void;
  onAssign: (membershipId: string) => Promise<unknown>;
}

const WaitingCustomerRow = ({
  customer,
  isEditable,
  isAssignDisabled,
  onPress,
  onAssign,
}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {getService, getShortName} = useBoardLookups();
  const {requestedMembershipId, proposedMembershipId, expectedStartAt} =
    customer;
  const service = getService(customer.serviceId);
  const label = customer.customerLabel || t('desk.waitlist.customer');
  const requestedName =
    requestedMembershipId && getShortName(requestedMembershipId);

  function getDetail(nowMs: number): string {
    const waitedMin = getMinutesSince(customer.createdAt, nowMs);
    return joinDetails(
      waitedMin === 0
        ? t('desk.waitlist.justArrived')
        : t('desk.waitlist.waited', {duration: formatDuration(waitedMin)}),
      customer.source === 'appointment' && t('common.source.appointment'),
      requestedName && t('desk.waitlist.wants', {name: requestedName}),
    );
  }

  function formatEstimate(startAt: string, nowMs: number): string {
    const waitMin = getMinutesUntil(startAt, nowMs);
    return waitMin === 0
      ? t('desk.waitlist.anyMinute')
      : t('desk.waitlist.estimate', {duration: formatDuration(waitMin)});
  }

  function renderProposal(membershipId: string) {
    const name = getShortName(membershipId);
    if (!isEditable) {
      return (
        <AppText variant="secondary">
          {t('desk.waitlist.nextFor', {name})}
        </AppText>
      );
    }
    return (
      <>
        <ActionButton
          size="small"
          label={t('desk.waitlist.assign')}
          accessibilityLabel={t('desk.waitlist.assignLabel', {
            customer: label,
            name,
          })}
          isDisabled={isAssignDisabled}
          onPress={() => onAssign(membershipId)}
        />
        <AppText aria-hidden variant="caption" numberOfLines={1}>
          {t('desk.waitlist.goesTo', {name})}
        </AppText>
      </>
    );
  }

  const summary = (
    <>
      <View style={styles.line}>
        <AppText variant="row">{label}</AppText>
        <LiveText variant="secondary" getText={getDetail} />
      </View>
      <ServiceChip label={service.name} colorHex={service.colorHex} />
      {!expectedStartAt && (
        <AppText variant="caption" color={tones.warning.text}>
          {requestedName
            ? t('desk.waitlist.requestedIsOff', {name: requestedName})
            : t('desk.waitlist.nobodySuitable')}
        </AppText>
      )}
    </>
  );

  return (
    <View testID="waiting-customer" style={styles.row}>
      {isEditable ? (
        <Touchable onPress={onPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <View style={styles.trailing}>
        {proposedMembershipId
          ? renderProposal(proposedMembershipId)
          : expectedStartAt && (
              <LiveText
                variant="secondary"
                getText={nowMs => formatEstimate(expectedStartAt, nowMs)}
              />
            )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  summary: {flex: 1, gap: spacing.xs, minHeight: sizes.touchTarget},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  trailing: {alignItems: 'center', gap: spacing.xxs, maxWidth: '45%'},
});

export default WaitingCustomerRow;
