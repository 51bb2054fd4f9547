import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface Props {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
  trailing?: ReactNode;
}

const ScreenHeader = ({title, eyebrow, onBack, trailing}: Props) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.text}>
        {!!eyebrow && (
          <AppText variant="secondary" numberOfLines={1}>
            {eyebrow}
          </AppText>
        )}
        <AppText role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: {flex: 1},
});

export default ScreenHeader;
