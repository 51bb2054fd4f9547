import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadError, Notice, Skeleton} from './ui';

interface Props<Data> {
  query: {
    currentData?: Data;
    error?: {code?: string};
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and content states of a query. */
const QueryView = <Data,>({
  query: {currentData, error, refetch},
  skeleton = <Skeleton />,
  children,
}: Props<Data>) => {
  const {t} = useTranslation();

  if (currentData !== undefined) {
    return (
      <>
        {error && (
          <Notice
            tone="warning"
            icon={WifiOff}
            message={t('common.staleData')}
          />
        )}
        {children(currentData)}
      </>
    );
  }
  if (error) {
    return (
      <LoadError isOffline={error.code === 'NO_CONNECTION'} onRetry={refetch} />
    );
  }
  return skeleton;
};

export default QueryView;
