import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '../../../components/ui';
import {colors, radii, shadows, sizes, spacing} from '../../../theme';

export const ZONE_HEIGHT = 176;

const MAX_CIRCLE_RADIUS = ZONE_HEIGHT / 2 - spacing.sm;
const GRID_CELL_M = 50;
const HALF_WIDTH = sizes.maxContentWidth / 2;
const VIEW_BOX = `${-HALF_WIDTH} ${-ZONE_HEIGHT / 2} ${HALF_WIDTH * 2} ${ZONE_HEIGHT}`;
const MARKER_SIZE = 28;

interface Props {
  radiusM: number;
}

/** Zooms out as the radius grows, slowly enough that the circle still grows with it. */
function getPointsPerMeter(radiusM: number): number {
  return MAX_CIRCLE_RADIUS / (radiusM + GRID_CELL_M);
}

function createGridPath(cellSize: number): string {
  const lineCount = Math.ceil(HALF_WIDTH / cellSize);
  return Array.from({length: lineCount * 2 + 1}, (_, index) => {
    const offset = (index - lineCount) * cellSize;
    return `M${offset} ${-HALF_WIDTH}V${HALF_WIDTH}M${-HALF_WIDTH} ${offset}H${HALF_WIDTH}`;
  }).join('');
}

/** The zone to scale on a 50 m grid, for a build that has no map. */
const ZoneDrawing = ({radiusM}: Props) => {
  const {t} = useTranslation();
  const pointsPerMeter = getPointsPerMeter(radiusM);
  const cellSize = GRID_CELL_M * pointsPerMeter;

  return (
    <View style={styles.drawing}>
      <Svg
        width="100%"
        height={ZONE_HEIGHT}
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Path
          d={createGridPath(cellSize)}
          stroke={colors.inputBorder}
          strokeOpacity={0.6}
        />
        <Circle
          r={radiusM * pointsPerMeter}
          fill={colors.primary}
          fillOpacity={0.15}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.marker}>
        <Store color={colors.surface} size={sizes.smallIcon} />
      </View>
      <View style={styles.legend}>
        <View style={[styles.scaleBar, {width: cellSize}]} />
        <AppText variant="caption">
          {t('common.meters', {meters: GRID_CELL_M})}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: {
    height: ZONE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.button,
  },
  legend: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  scaleBar: {
    height: spacing.xs + spacing.xxs,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
});

export default ZoneDrawing;
