import HistoryIcon from 'lucide-react-native/icons/history';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type History, useGetHistoryQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  AppText,
  EmptyMessage,
  ListCard,
  ScreenLayout,
} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import HistoryRow from './components/HistoryRow';

const PAGE_SIZE = 100;

const HistoryScreen = ({navigation}: ScreenProps<'History'>) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // `data` keeps the entries of the previous limit on screen while more are loaded.
  const {data, currentData, error, isFetching, refetch} = useLiveQuery(
    useGetHistoryQuery({limit}),
  );

  function renderHistory({entries, hasMore}: History) {
    if (entries.length === 0) {
      return (
        <EmptyMessage
          icon={HistoryIcon}
          title={t('desk.history.emptyTitle')}
          message={t('desk.history.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AppText variant="secondary">{t('desk.history.permanent')}</AppText>
        <ListCard>
          {entries.map(entry => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
        {hasMore && (
          <ActionButton
            variant="secondary"
            label={t('desk.history.showEarlier')}
            isLoading={isFetching && !currentData}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      onRefresh={refetch}
      header={
        <LiveHeader
          eyebrow={data && formatDate(data.businessDate, 'short')}
          title={t('desk.history.title')}
          onBack={navigation.goBack}
        />
      }>
      <QueryView query={{currentData: data, error, refetch}}>
        {renderHistory}
      </QueryView>
    </ScreenLayout>
  );
};

export default HistoryScreen;
