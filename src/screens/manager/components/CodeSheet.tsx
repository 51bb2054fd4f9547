import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton, AppText, ModalSheet} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';
import {useDependencies} from '../../../utils/dependenciesContext';

interface Props {
  isVisible: boolean;
  title: string;
  instructions: string;
  code: string;
  shareText: string;
  onClose: () => void;
}

const CodeSheet = ({
  isVisible,
  title,
  instructions,
  code,
  shareText,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const {sharing} = useDependencies();
  const characters = [...code];

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            icon={Share}
            label={t('manage.shareCode')}
            onPress={() => sharing.shareText(shareText)}
          />
          <ActionButton
            variant="secondary"
            label={t('common.done')}
            onPress={onClose}
          />
        </>
      }>
      <AppText variant="lead">{instructions}</AppText>
      {/* The spaces make a screen reader spell the code. */}
      <View
        accessible
        role="img"
        aria-label={characters.join(' ')}
        testID="code"
        style={styles.code}>
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <AppText variant="title" color={colors.primary}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  code: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
});

export default CodeSheet;
