import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type SignInRequest, useSignInMutation} from '../../api/generatedApi';
import Logo from '../../components/Logo';
import {ActionButton, AppText, Notice, ScreenLayout} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {startSession} from '../../redux/session/thunks';
import {useAppDispatch} from '../../redux/store';
import {spacing} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import AccountEmailInput from './components/AccountEmailInput';
import FormCard from './components/FormCard';
import LanguageSwitch from './components/LanguageSwitch';
import PasswordInput from './components/PasswordInput';
import SignOutNotice from './components/SignOutNotice';

const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm<SignInRequest>({
    defaultValues: {email: '', password: ''},
  });
  const {submit, isSubmitting, formError} = useFormSubmit(form, {
    send: signInRequest => signIn({signInRequest}).unwrap(),
    onSuccess: ({token}) => dispatch(startSession(token)),
  });

  function navigateWithEmail(name: 'CreateAccount' | 'ResetPassword') {
    navigation.navigate(name, {email: form.getValues('email')});
  }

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
      <SignOutNotice />
      <FormCard>
        <AccountEmailInput
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordInput
          control={form.control}
          name="password"
          label={t('account.password')}
          onSubmitEditing={submit}
        />
        <Notice message={formError} />
        <ActionButton
          label={t('account.signIn.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <ActionButton
          variant="text"
          size="small"
          label={t('account.signIn.forgotPassword')}
          onPress={() => navigateWithEmail('ResetPassword')}
          style={styles.forgotPassword}
        />
      </FormCard>
      <View style={styles.newHere}>
        <AppText variant="lead">{t('account.signIn.newHere')}</AppText>
        <ActionButton
          variant="text"
          size="small"
          label={t('account.create.title')}
          onPress={() => navigateWithEmail('CreateAccount')}
          style={styles.createAccount}
        />
      </View>
      <View style={styles.language}>
        {/* The form stores its errors as text in the previous language. */}
        <LanguageSwitch onChange={() => form.clearErrors()} />
      </View>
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
  forgotPassword: {marginVertical: -spacing.sm},
  newHere: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  createAccount: {paddingHorizontal: spacing.xs},
  language: {marginTop: 'auto'},
});

export default SignInScreen;
