import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import ActionButton from './ActionButton';
import EmptyMessage from './EmptyMessage';

interface Props {
  isOffline: boolean;
  onRetry: () => unknown;
}

const LoadError = ({isOffline, onRetry}: Props) => {
  const {t} = useTranslation();
  const kind = isOffline ? 'offline' : 'loadFailed';
  return (
    <EmptyMessage
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'error'}
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}>
      <ActionButton
        icon={RotateCw}
        label={t('common.retry')}
        onPress={async () => await onRetry()}
      />
    </EmptyMessage>
  );
};

export default LoadError;
