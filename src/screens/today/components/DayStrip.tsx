import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import DayTile from './DayTile';

const TILE_GAP = spacing.xs + spacing.xxs;

interface Props {
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

const DayStrip = ({dates, selectedDate, onSelect}: Props) => {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedFraction = (dates.indexOf(selectedDate) + 0.5) / dates.length;

  useEffect(() => {
    const x = selectedFraction * contentWidth - viewportWidth / 2;
    scrollRef.current?.scrollTo({x: Math.max(0, x), animated: false});
  }, [contentWidth, selectedFraction, viewportWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('today.day')}
      showsHorizontalScrollIndicator={false}
      onLayout={({nativeEvent}) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {dates.map(date => (
        <DayTile
          key={date}
          date={date}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The strip reaches the screen's edges, so a partly visible day shows that it scrolls.
  strip: {marginHorizontal: -spacing.lg},
  content: {gap: TILE_GAP, paddingHorizontal: spacing.lg},
});

export default DayStrip;
