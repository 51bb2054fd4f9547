import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Logo from '../../components/Logo';
import {ActionButton, LoadError, ScreenLayout} from '../../components/ui';
import {selectHasAccountLoadFailed} from '../../redux/session/selectors';
import {refreshAccount, signOut} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {colors, spacing} from '../../theme';

/** Shown while a session has a token but no account yet. */
const LoadingScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(selectHasAccountLoadFailed);

  if (hasFailed) {
    return (
      <ScreenLayout>
        <LoadError isOffline onRetry={() => dispatch(refreshAccount())} />
        <ActionButton
          variant="text"
          label={t('common.signOut')}
          onPress={() => dispatch(signOut())}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout>
      <View style={styles.center}>
        <Logo />
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
});

export default LoadingScreen;
