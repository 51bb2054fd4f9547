import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIssueInviteCodeMutation} from '../../api/generatedApi';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
import InviteEmailInput from './components/InviteEmailInput';

/** Invites a member who was added with no phone, or corrects an invitee's email. */
const InviteStaffScreen = ({navigation, route}: ScreenProps<'InviteStaff'>) => {
  const {t} = useTranslation();
  const {id, displayName, email} = route.params.member;
  const [issueInviteCode] = useIssueInviteCodeMutation();
  const form = useForm({defaultValues: {email: email ?? ''}});
  const submission = useFormSubmit(form, {
    send: issueInviteCodeRequest =>
      issueInviteCode({id, issueInviteCodeRequest}).unwrap(),
    onSuccess: invitee => navigation.popTo('Staff', {invitee}),
    fieldByErrorCode: {ALREADY_ON_STAFF: 'email'},
  });

  return (
    <FormLayout
      title={t('manage.invite.screenTitle', {name: displayName})}
      submitLabel={t('manage.invite.create')}
      submission={submission}>
      <InviteEmailInput
        control={form.control}
        name="email"
        onSubmit={submission.submit}
      />
    </FormLayout>
  );
};

export default InviteStaffScreen;
