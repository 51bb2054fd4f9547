import {StyleSheet, View} from 'react-native';
import type {FinishedTurn} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {getServiceColor, radii, spacing} from '../../../theme';

const MARK_HEIGHT = 8;
const FULL_TURN_WIDTH = 15;
/** Marks shrink to this fraction of their width before they wrap. */
const MIN_WIDTH_FRACTION = 0.7;

interface Props {
  turns: FinishedTurn[];
}

/** One mark per finished turn: as wide as its credit, and hollow if it did not count. */
const TurnMarks = ({turns}: Props) => {
  const {getService} = useBoardLookups();
  return (
    <View style={styles.marks}>
      {turns.map(({id, serviceId, credit}) => {
        const color = getServiceColor(getService(serviceId).colorHex).hex;
        const fill = credit > 0 && {backgroundColor: color};
        const width = FULL_TURN_WIDTH * (credit || 1);
        return (
          <View
            key={id}
            testID="turn-mark"
            style={[
              styles.mark,
              {
                maxWidth: width,
                flexBasis: width * MIN_WIDTH_FRACTION,
                borderColor: color,
              },
              fill,
            ]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  marks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs + 1,
    paddingLeft: spacing.xxs,
  },
  mark: {
    flexGrow: 1,
    height: MARK_HEIGHT,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});

export default TurnMarks;
