import Sparkles from 'lucide-react-native/icons/sparkles';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type RegisterRequest,
  useRegisterMutation,
} from '../../api/generatedApi';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  Notice,
  ScreenHeader,
  ScreenLayout,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {startSession} from '../../redux/session/thunks';
import {useAppDispatch} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import AccountEmailInput from './components/AccountEmailInput';
import FormCard from './components/FormCard';
import FormIntro from './components/FormIntro';
import PasswordInput from './components/PasswordInput';

const CreateAccountScreen = ({
  navigation,
  route,
}: ScreenProps<'CreateAccount'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  const form = useForm<RegisterRequest>({
    defaultValues: {email: route.params.email, password: ''},
  });
  const {submit, isSubmitting, formError, discardGuardProps} = useFormSubmit(
    form,
    {
      send: registerRequest => register({registerRequest}).unwrap(),
      onSuccess: ({token}) => dispatch(startSession(token)),
      fieldByErrorCode: {EMAIL_TAKEN: 'email'},
    },
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('account.create.title')}
          onBack={navigation.goBack}
        />
      }>
      <FormIntro
        icon={Sparkles}
        title={t('account.create.heading')}
        message={t('account.create.message')}
      />
      <FormCard>
        <AccountEmailInput
          control={form.control}
          name="email"
          hint={t('account.create.emailHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordInput
          control={form.control}
          name="password"
          label={t('account.password')}
          isNew
          onSubmitEditing={submit}
        />
        <Notice message={formError} />
        <ActionButton
          label={t('account.create.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </FormCard>
      <DiscardGuard {...discardGuardProps} />
    </ScreenLayout>
  );
};

export default CreateAccountScreen;
