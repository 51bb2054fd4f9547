import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Table2 from 'lucide-react-native/icons/table-2';
import Users from 'lucide-react-native/icons/users';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {Board} from '../../api/generatedApi';
import {
  ActionButton,
  EmptyMessage,
  IconButton,
  ScreenLayout,
  useSheetState,
} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {selectBoard, selectOwnEntry} from '../../redux/board/selectors';
import {refreshBoard} from '../../redux/board/thunks';
import {selectIsManager, selectShop} from '../../redux/session/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {joinDetails} from '../../utils/text';
import ActiveTurnsSection from '../shared/activeTurns/ActiveTurnsSection';
import StaffClockInButton from '../shared/clockIn/StaffClockInButton';
import LiveChip from '../shared/live/LiveChip';
import LiveHeader from '../shared/live/LiveHeader';
import NextUpCard from '../shared/rotation/NextUpCard';
import SetupChecklist from '../shared/SetupChecklist';
import TechnicianSheet from '../shared/technicianSheet/TechnicianSheet';
import WaitlistSection from '../shared/waitlist/WaitlistSection';
import BoardView from './components/BoardView';
import PositionBanner from './components/PositionBanner';
import RotationSection from './components/RotationSection';
import WaitingCountLine from './components/WaitingCountLine';

const BoardScreen = () => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shopName = useAppSelector(state => selectShop(state)?.name);
  const date = useAppSelector(state => selectBoard(state)?.businessDate);
  const isManager = useAppSelector(selectIsManager);
  const isClockedIn = useAppSelector(state => !!selectOwnEntry(state));
  const scrollRef = useRef<ScrollView>(null);
  const technicianSheet = useSheetState<string>();

  function renderBoard({rotation, activeTurns, waitlist}: Board) {
    if (rotation.length === 0) {
      return (
        <>
          {isManager && waitlist.length > 0 && (
            <WaitlistSection waitlist={waitlist} />
          )}
          <EmptyMessage
            icon={Users}
            title={t('board.empty.title')}
            message={t('board.empty.message')}>
            <ActionButton
              icon={Clock}
              label={t('board.goToClock')}
              onPress={() => navigation.navigate('Tabs', {screen: 'Clock'})}
            />
            <StaffClockInButton />
          </EmptyMessage>
        </>
      );
    }
    return (
      <>
        {(isClockedIn || !isManager) && (
          <PositionBanner
            rotation={rotation}
            onExplain={technicianSheet.open}
          />
        )}
        {isManager ? (
          <>
            <NextUpCard rotation={rotation} />
            <WaitlistSection waitlist={waitlist} />
          </>
        ) : (
          <WaitingCountLine waitlist={waitlist} />
        )}
        <RotationSection
          rotation={rotation}
          onSelect={technicianSheet.open}
          onScrollTo={y => scrollRef.current?.scrollTo({y})}
        />
        <StaffClockInButton />
        <ActiveTurnsSection turns={activeTurns} />
      </>
    );
  }

  return (
    <>
      <ScreenLayout
        scrollRef={scrollRef}
        onRefresh={() => dispatch(refreshBoard())}
        header={
          <LiveHeader
            eyebrow={joinDetails(
              !isNarrow && shopName,
              date && formatDate(date, 'short'),
            )}
            title={t('common.tabs.Board')}
            trailing={
              <>
                <LiveChip />
                <IconButton
                  icon={Table2}
                  label={t('desk.sheet.title')}
                  onPress={() => navigation.navigate('TurnSheet')}
                />
              </>
            }
          />
        }>
        <SetupChecklist />
        <BoardView>{renderBoard}</BoardView>
      </ScreenLayout>
      <TechnicianSheet
        membershipId={technicianSheet.item}
        isVisible={technicianSheet.isVisible}
        onClose={technicianSheet.close}
      />
    </>
  );
};

export default BoardScreen;
