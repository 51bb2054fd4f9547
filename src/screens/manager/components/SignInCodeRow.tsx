import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {
  type Membership,
  type SignInCode,
  useIssueSignInCodeMutation,
} from '../../../api/generatedApi';
import {useSheetState} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRunAction} from '../../../hooks/useRunAction';
import CodeSheet from './CodeSheet';
import PendingRow from './PendingRow';

interface Props {
  member: Membership;
}

const SignInCodeRow = ({member: {id, displayName: name, email}}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const runAction = useRunAction();
  const [issueSignInCode] = useIssueSignInCodeMutation();
  const sheet = useSheetState<SignInCode>();

  async function issueCode() {
    const request = issueSignInCode({id});
    if (await runAction(request)) {
      sheet.open(await request.unwrap());
    }
  }

  function renderSheet({signInCode: code, expiresAt}: SignInCode) {
    const time = formatTime(expiresAt);
    return (
      <CodeSheet
        isVisible={sheet.isVisible}
        title={t('manage.signInCode.title', {name})}
        instructions={t('manage.signInCode.instructions', {name, email, time})}
        code={code}
        shareText={t('manage.signInCode.shareText', {code, time})}
        onClose={sheet.close}
      />
    );
  }

  return (
    <>
      <PendingRow
        icon={KeyRound}
        title={t('manage.signInCode.issue')}
        detail={t('manage.signInCode.issueDetail')}
        onPress={issueCode}
      />
      {sheet.item && renderSheet(sheet.item)}
    </>
  );
};

export default SignInCodeRow;
