import Armchair from 'lucide-react-native/icons/armchair';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WaitingCustomer} from '../../../api/generatedApi';
import {AppText} from '../../../components/ui';
import {selectMembershipId} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, sizes, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';

interface Props {
  waitlist: WaitingCustomer[];
}

/** A technician's view of the waitlist. Renders nothing while it is empty. */
const WaitingCountLine = ({waitlist}: Props) => {
  const {t} = useTranslation();
  const ownId = useAppSelector(selectMembershipId);
  if (waitlist.length === 0) {
    return null;
  }

  const requestCount = waitlist.filter(
    customer => customer.requestedMembershipId === ownId,
  ).length;
  const color = requestCount > 0 ? colors.primary : colors.textSecondary;
  return (
    <View style={styles.line}>
      <Armchair color={color} size={sizes.smallIcon} />
      <AppText variant="secondary" color={color}>
        {joinDetails(
          t('desk.waitlist.count', {count: waitlist.length}),
          requestCount > 0 &&
            t('desk.waitlist.askedForYou', {count: requestCount}),
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default WaitingCountLine;
