import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {limits} from '../../../api/generatedLimits';
import {AppText} from '../../../components/ui';
import {colors, sizes} from '../../../theme';

const STEP_M = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const {minimum, maximum} = limits.CreateShopRequest.radiusM;

interface Props {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

const RadiusSlider = ({radiusM, onChange}: Props) => {
  const {t} = useTranslation();
  const valueText = t('common.meters', {meters: radiusM});

  function stepRadius(changeM: number) {
    onChange(Math.min(maximum, Math.max(minimum, radiusM + changeM)));
  }

  return (
    <View>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="label">{t('manage.zone.radius')}</AppText>
        <AppText variant="section" isNumeric>
          {valueText}
        </AppText>
      </View>
      {/* The native control announces a percentage, so this view announces the value in metres. */}
      <View
        accessible
        // iOS derives its adjustable trait from this value, and not from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('manage.zone.radius')}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={radiusM}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          stepRadius(nativeEvent.actionName === 'increment' ? STEP_M : -STEP_M)
        }>
        <View aria-hidden>
          <Slider
            value={radiusM}
            minimumValue={minimum}
            maximumValue={maximum}
            step={STEP_M}
            onValueChange={onChange}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: {height: sizes.touchTarget},
});

export default RadiusSlider;
