import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Section, Skeleton} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import ShiftEventList from '../../shared/shifts/ShiftEventList';
import {getShiftEvents} from '../../shared/shifts/shiftEvents';
import type {OpenShift} from '../openShift';

/** A longer list would push Clock Out off the screen at the end of the day. */
const COLLAPSED_EVENT_COUNT = 3;

interface Props {
  businessDate: string;
  openShift: OpenShift | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

const ThisShiftSection = ({
  businessDate,
  openShift,
  hasFailed,
  onRetry,
}: Props) => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('clock.thisShift');

  if (!openShift) {
    return hasFailed ? (
      <Section
        title={title}
        action={{label: t('common.retry'), onPress: onRetry}}>
        <Notice
          tone="neutral"
          icon={WifiOff}
          message={t('clock.eventsUnavailable')}
        />
      </Section>
    ) : (
      <Section title={title}>
        <Skeleton rowCount={1} />
      </Section>
    );
  }

  const events = getShiftEvents(
    t,
    formatters,
    openShift.shift,
    openShift.turns,
  );
  const toggleAction = {
    label: isExpanded
      ? t('clock.showLatest')
      : t('clock.showAll', {total: events.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={title}
      action={events.length > COLLAPSED_EVENT_COUNT ? toggleAction : undefined}>
      <ShiftEventList
        events={isExpanded ? events : events.slice(-COLLAPSED_EVENT_COUNT)}
        date={businessDate}
      />
    </Section>
  );
};

export default ThisShiftSection;
