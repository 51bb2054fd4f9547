import {useNavigation} from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGetHistoryQuery} from '../../../api/generatedApi';
import {AppText, Card, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {colors, sizes, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {useDescribeHistoryEntry} from '../useDescribeHistoryEntry';

const LatestHistoryCard = () => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const describeEntry = useDescribeHistoryEntry();
  const {currentData: history} = useLiveQuery(useGetHistoryQuery({limit: 1}));
  const entry = history?.entries[0];

  return (
    <Touchable onPress={() => navigation.navigate('History')}>
      <Card style={styles.card}>
        {!isNarrow && (
          <View>
            <HistoryIcon color={colors.textSecondary} size={sizes.icon} />
          </View>
        )}
        <AppText variant="secondary" style={styles.text}>
          {entry
            ? joinDetails(formatTime(entry.at), describeEntry(entry).sentence)
            : t('desk.history.title')}
        </AppText>
        <AppText variant="label" color={colors.primary} style={styles.link}>
          {t('desk.history.open')}
        </AppText>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  link: {flexShrink: 0},
});

export default LatestHistoryCard;
