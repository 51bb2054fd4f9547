import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type SignInRequest, useSignInMutation} from '../../api/generatedApi';
import {limits} from '../../api/generatedLimits';
import Logo from '../../components/Logo';
import {
  ActionButton,
  AppText,
  Card,
  FormInput,
  Notice,
  ScreenLayout,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {selectSignOutReason} from '../../redux/session/selectors';
import {startSession} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {spacing} from '../../theme';

const SignInScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(selectSignOutReason);
  const [signIn] = useSignInMutation();
  const form = useForm<SignInRequest>({
    defaultValues: {email: '', password: ''},
  });
  const {submit, isSubmitting, formError} = useFormSubmit(form, {
    send: signInRequest => signIn({signInRequest}).unwrap(),
    onSuccess: ({token}) => dispatch(startSession(token)),
  });

  return (
    <ScreenLayout>
      <View style={styles.brand}>
        <Logo />
        <AppText role="heading" variant="banner" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" isCentered>
          {t('account.signIn.tagline')}
        </AppText>
      </View>
      {signOutReason === 'expired' && (
        <Notice tone="warning" message={t('errors.UNAUTHENTICATED')} />
      )}
      {signOutReason === 'deactivated' && (
        <Notice tone="warning" message={t('errors.MEMBERSHIP_INACTIVE')} />
      )}
      <Card style={styles.form}>
        <FormInput
          control={form.control}
          name="email"
          label={t('account.email')}
          icon={Mail}
          limits={{...limits.SignInRequest.email, minLength: 1}}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormInput
          control={form.control}
          name="password"
          label={t('account.password')}
          icon={Lock}
          limits={limits.SignInRequest.password}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Notice message={formError} />
        <ActionButton
          label={t('account.signIn.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </Card>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    paddingTop: spacing.xxl * 2,
    paddingBottom: spacing.sm,
  },
  name: {marginTop: spacing.lg},
  form: {gap: spacing.lg, padding: spacing.xl},
});

export default SignInScreen;
