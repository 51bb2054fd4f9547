import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../components/ui';
import {signOut} from '../../../redux/session/thunks';
import {useAppDispatch} from '../../../redux/store';

/** Sign-out and account deletion, for a user who cannot reach the Settings tab. */
const AccountActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.actions}>
      <ActionButton
        variant="text"
        size="small"
        label={t('common.signOut')}
        onPress={() => dispatch(signOut())}
      />
      <ActionButton
        variant="dangerText"
        size="small"
        label={t('account.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 'auto',
  },
});

export default AccountActions;
