import {useTranslation} from 'react-i18next';
import {ScreenHeader, ScreenLayout, Skeleton} from '../../components/ui';
import ConnectionBanner from '../shared/ConnectionBanner';
import LiveChip from '../shared/LiveChip';

const BoardScreen = () => {
  const {t} = useTranslation();
  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader
            title={t('common.tabs.Board')}
            trailing={<LiveChip />}
          />
          <ConnectionBanner />
        </>
      }>
      <Skeleton hasBanner />
    </ScreenLayout>
  );
};

export default BoardScreen;
