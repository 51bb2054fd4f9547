import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  IconTile,
  ListCard,
  ListRow,
  ScreenLayout,
  Section,
} from '../../components/ui';
import {colors} from '../../theme';
import {useDependencies} from '../../utils/dependenciesContext';
import LiveHeader from '../shared/live/LiveHeader';
import AlertsSection from './components/AlertsSection';
import LanguageRow from './components/LanguageRow';
import ProfileCard from './components/ProfileCard';
import SignOutButton from './components/SignOutButton';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useDependencies();

  return (
    <ScreenLayout header={<LiveHeader title={t('common.tabs.Settings')} />}>
      <ProfileCard />
      <AlertsSection />
      <Section title={t('settings.account')}>
        <ListCard>
          <LanguageRow />
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('account.changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconTile icon={UserX} tone="error" />}
            title={t('account.delete.title')}
            titleColor={colors.error}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      <SignOutButton />
      <AppText variant="caption" isCentered>
        {t('settings.version', {version: device.appVersion})}
      </AppText>
    </ScreenLayout>
  );
};

export default SettingsScreen;
