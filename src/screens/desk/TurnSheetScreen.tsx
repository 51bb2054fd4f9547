import Table2 from 'lucide-react-native/icons/table-2';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {Board} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  EmptyMessage,
  ListCard,
  ScreenLayout,
  useSheetState,
} from '../../components/ui';
import {useBoardQuery} from '../../hooks/useBoardQuery';
import {useFormatters} from '../../hooks/useFormatters';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import {sizes} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {useDependencies} from '../../utils/dependenciesContext';
import {joinDetails} from '../../utils/text';
import ActiveTurnsSection from '../shared/activeTurns/ActiveTurnsSection';
import StaffClockInButton from '../shared/clockIn/StaffClockInButton';
import FinishedTurnSheet from '../shared/corrections/FinishedTurnSheet';
import type {RecordedTurn} from '../shared/corrections/turnCorrections';
import LiveChip from '../shared/live/LiveChip';
import LiveHeader from '../shared/live/LiveHeader';
import NextUpCard from '../shared/rotation/NextUpCard';
import TechnicianSheet from '../shared/technicianSheet/TechnicianSheet';
import WaitlistSection from '../shared/waitlist/WaitlistSection';
import LatestHistoryCard from './components/LatestHistoryCard';
import TurnSheetRow from './components/TurnSheetRow';
import {getSheetLayout, getSheetRows} from './turnSheet';

const TurnSheetScreen = ({navigation}: ScreenProps<'TurnSheet'>) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {keepAwake} = useDependencies();
  const dimensions = useWindowDimensions();
  const shopName = useAppSelector(state => selectShop(state)?.name);
  const boardQuery = useBoardQuery();
  const technicianSheet = useSheetState<string>();
  const finishedTurnSheet = useSheetState<RecordedTurn>();
  const board = boardQuery.currentData;
  const isTablet = dimensions.width >= sizes.tabletWidth;
  const layout = getSheetLayout(dimensions, isTablet);

  useEffect(() => {
    if (isTablet) {
      return keepAwake.activate('turnSheet');
    }
  }, [isTablet, keepAwake]);

  function renderSheet(shownBoard: Board) {
    const rows = getSheetRows(shownBoard);
    if (rows.length === 0) {
      return (
        <>
          <EmptyMessage
            icon={Table2}
            title={t('desk.sheet.emptyTitle')}
            message={t('desk.sheet.emptyMessage')}>
            <StaffClockInButton />
          </EmptyMessage>
          <LatestHistoryCard />
        </>
      );
    }
    return (
      <>
        {!isTablet && <LatestHistoryCard />}
        <ListCard>
          {rows.map(row => (
            <TurnSheetRow
              key={row.record.membershipId}
              row={row}
              layout={layout}
              onSelectTechnician={technicianSheet.open}
              onSelectTurn={finishedTurnSheet.open}
            />
          ))}
        </ListCard>
        {isTablet && <LatestHistoryCard />}
        <StaffClockInButton />
      </>
    );
  }

  return (
    <>
      <ScreenLayout
        isWide={isTablet}
        onRefresh={boardQuery.refetch}
        header={
          <LiveHeader
            eyebrow={joinDetails(
              isTablet && shopName,
              board && formatDate(board.businessDate, 'short'),
            )}
            title={t('desk.sheet.title')}
            onBack={navigation.goBack}
            trailing={<LiveChip />}
          />
        }
        aside={
          isTablet &&
          board && (
            <>
              <NextUpCard rotation={board.rotation} />
              <WaitlistSection waitlist={board.waitlist} />
              <ActiveTurnsSection turns={board.activeTurns} />
            </>
          )
        }>
        <QueryView query={boardQuery}>{renderSheet}</QueryView>
      </ScreenLayout>
      <TechnicianSheet
        membershipId={technicianSheet.item}
        isVisible={technicianSheet.isVisible}
        onClose={technicianSheet.close}
      />
      {finishedTurnSheet.item && (
        <FinishedTurnSheet
          turn={finishedTurnSheet.item}
          isVisible={finishedTurnSheet.isVisible}
          onClose={finishedTurnSheet.close}
        />
      )}
    </>
  );
};

export default TurnSheetScreen;
