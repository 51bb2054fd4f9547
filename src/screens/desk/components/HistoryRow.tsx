import type {LucideIcon} from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Diff from 'lucide-react-native/icons/diff';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HistoryEntry, SharedChange} from '../../../api/generatedApi';
import {AppText, IconTile} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, spacing, type Tone} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {useDescribeHistoryEntry} from '../useDescribeHistoryEntry';

/** The warning tone marks a manager's intervention in the order or the counts. */
const TILES: Record<SharedChange['action'], {icon: LucideIcon; tone: Tone}> = {
  'shift.opened': {icon: LogIn, tone: 'neutral'},
  'shift.closed': {icon: LogOut, tone: 'neutral'},
  'break.started': {icon: Coffee, tone: 'info'},
  'break.ended': {icon: Coffee, tone: 'neutral'},
  'skills.updated': {icon: Palette, tone: 'warning'},
  'rules.updated': {icon: Scale, tone: 'warning'},
  'turn.assigned': {icon: Plus, tone: 'brand'},
  'turn.started': {icon: Play, tone: 'neutral'},
  'turn.finished': {icon: Check, tone: 'success'},
  'turn.cancelled': {icon: Ban, tone: 'warning'},
  'turn.reopened': {icon: Undo2, tone: 'warning'},
  'turn.reassigned': {icon: ArrowLeftRight, tone: 'warning'},
  'turn.service_changed': {icon: Palette, tone: 'warning'},
  'credit.adjusted': {icon: Diff, tone: 'warning'},
  'credit.late_arrival': {icon: Diff, tone: 'neutral'},
  'rotation.moved': {icon: ArrowUpDown, tone: 'warning'},
  'waitlist.added': {icon: Armchair, tone: 'neutral'},
  'waitlist.updated': {icon: Armchair, tone: 'neutral'},
  'waitlist.removed': {icon: Armchair, tone: 'neutral'},
};

interface Props {
  entry: HistoryEntry;
}

const HistoryRow = ({entry}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {sentence, notes} = useDescribeHistoryEntry()(entry);
  const {change, overriddenMember} = entry;
  const {icon, tone} = TILES[change.action];

  return (
    <View accessible testID="history-row" style={styles.row}>
      <IconTile icon={icon} tone={overriddenMember ? 'warning' : tone} />
      <View style={styles.text}>
        <AppText variant="lead" color={colors.text}>
          {sentence}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="secondary" color={colors.text}>
            {notes.join(' ')}
          </AppText>
        )}
        <AppText variant="caption">
          {joinDetails(
            formatTime(entry.at),
            'customerLabel' in change && change.customerLabel,
            'source' in change &&
              change.source !== 'walk_in' &&
              t(`common.source.${change.source}`),
          )}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: {flex: 1, gap: spacing.xxs},
});

export default HistoryRow;
