import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextStyle, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {AppText, ColorDot} from '../../../components/ui';
import {colors, radii, spacing, tones} from '../../../theme';

const ZONE_DIAMETER = 88;
const MARKER_DIAMETER = 28;
const DOT_DIAMETER = 12;

interface Props {
  distance: string;
}

/** A schematic, not to scale. It is decorative: the text above it states the same distance. */
const DistanceDrawing = ({distance}: Props) => {
  const {t} = useTranslation();

  const renderLabel = (label: string, style: TextStyle) => (
    <AppText
      variant="chip"
      color={colors.textSecondary}
      maxFontSizeMultiplier={1.3}
      isCentered
      style={style}>
      {label}
    </AppText>
  );

  return (
    <View aria-hidden style={styles.drawing}>
      <View style={styles.zone}>
        <ColorDot color={colors.primary} size={DOT_DIAMETER} />
        {renderLabel(t('clock.outOfZone.shop'), styles.shopLabel)}
      </View>
      <View style={styles.path}>
        {renderLabel(distance, styles.distanceLabel)}
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.controlBorder}
            strokeWidth={2}
            strokeDasharray="4 4"
          />
        </Svg>
      </View>
      <View style={styles.marker}>
        <ColorDot color={colors.error} size={DOT_DIAMETER} />
        {renderLabel(t('clock.outOfZone.you'), styles.youLabel)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  zone: {
    width: ZONE_DIAMETER,
    height: ZONE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: ZONE_DIAMETER / 2,
    backgroundColor: colors.primaryTint,
  },
  path: {flex: 1},
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.error.fill,
  },
  shopLabel: {position: 'absolute', top: ZONE_DIAMETER / 2 + spacing.sm},
  distanceLabel: {position: 'absolute', bottom: spacing.xs, width: '100%'},
  youLabel: {
    position: 'absolute',
    top: MARKER_DIAMETER + spacing.xxs,
    width: MARKER_DIAMETER + spacing.xxl,
  },
});

export default DistanceDrawing;
