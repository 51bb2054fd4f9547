import {StyleSheet} from 'react-native';
import {AppText, ColorDot, ListCard, ListRow} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import type {ShiftEvent} from './shiftEvents';

interface Props {
  events: ShiftEvent[];
  /** A time on any other date is shown with its weekday. */
  date: string;
}

const ShiftEventList = ({events, date}: Props) => {
  const {formatTimeRange} = useFormatters();
  const isNarrow = useIsNarrow();
  return (
    <ListCard>
      {events.map(({key, color, title, detail, startAt, endAt}) => (
        <ListRow
          key={key}
          title={title}
          detail={detail}
          leading={<ColorDot color={color} />}
          trailing={
            <AppText
              variant="secondary"
              isNumeric
              style={[styles.time, isNarrow && styles.narrowTime]}>
              {formatTimeRange(startAt, endAt, date)}
            </AppText>
          }
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  time: {maxWidth: '45%', textAlign: 'right'},
  narrowTime: {maxWidth: '34%'},
});

export default ShiftEventList;
