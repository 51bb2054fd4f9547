import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconTile} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';
import type {Coordinates} from '../../../types/location';
import {useDependencies} from '../../../utils/dependenciesContext';
import ZoneDrawing, {ZONE_HEIGHT} from './ZoneDrawing';

interface Props {
  center: Coordinates | undefined;
  radiusM: number;
}

const ZonePreview = ({center, radiusM}: Props) => {
  const {t} = useTranslation();
  const {ZoneMap} = useDependencies().views;

  if (!center) {
    return (
      <View style={[styles.frame, styles.prompt]}>
        <IconTile icon={MapPin} size="medium" />
        <AppText variant="secondary" isCentered>
          {t('manage.zone.noCenter')}
        </AppText>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('manage.zone.description', {radiusM})}
      style={styles.frame}>
      {ZoneMap ? (
        <ZoneMap center={center} radiusM={radiusM} />
      ) : (
        <ZoneDrawing radiusM={radiusM} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: ZONE_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});

export default ZonePreview;
