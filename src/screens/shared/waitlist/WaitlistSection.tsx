import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {WaitingCustomer} from '../../../api/generatedApi';
import {AppText, ListCard, Section} from '../../../components/ui';
import {useIsSettled} from '../../../hooks/useIsSettled';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {useAssignWaitingCustomer} from './useAssignWaitingCustomer';
import WaitingCustomerRow from './WaitingCustomerRow';

interface Props {
  waitlist: WaitingCustomer[];
}

/** Only a manager can add, open and assign its entries. */
const WaitlistSection = ({waitlist}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const {assignCustomer, isAssigning} = useAssignWaitingCustomer();
  // After an assignment, the next row's button moves to where the pressed one was.
  const isSettled = useIsSettled(!isAssigning, true);

  const addAction = {
    label: t('desk.waitlist.add'),
    onPress: () => navigation.navigate('WaitingCustomer', {}),
  };
  return (
    <Section
      title={t('desk.waitlist.title')}
      detail={waitlist.length > 0 ? String(waitlist.length) : undefined}
      action={isManager ? addAction : undefined}>
      {waitlist.length === 0 ? (
        <AppText variant="secondary">{t('desk.waitlist.empty')}</AppText>
      ) : (
        <ListCard>
          {waitlist.map(customer => (
            <WaitingCustomerRow
              key={customer.id}
              customer={customer}
              isEditable={isManager}
              isAssignDisabled={!isSettled}
              onPress={() => navigation.navigate('WaitingCustomer', {customer})}
              onAssign={membershipId =>
                assignCustomer(customer.id, membershipId)
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
};

export default WaitlistSection;
