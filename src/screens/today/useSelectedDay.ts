import {useState} from 'react';
import {selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import {addDays} from '../../utils/time';

const DAY_COUNT = 14;

export interface SelectedDay {
  date: string;
  daysAgo: number;
  /** The selectable dates, from `firstDate` to `lastDate`. */
  dates: string[];
  firstDate: string;
  /** The shop's current date. */
  lastDate: string;
  select: (date: string) => void;
}

/**
 * Follows the shop's date across midnight unless an earlier date is selected.
 * Returns undefined until a board has supplied the shop's date.
 */
export function useSelectedDay(): SelectedDay | undefined {
  const lastDate = useAppSelector(state => selectBoard(state)?.businessDate);
  const [earlierDate, setEarlierDate] = useState<string>();
  if (!lastDate) {
    return undefined;
  }
  const firstDate = addDays(lastDate, 1 - DAY_COUNT);
  const dates = Array.from({length: DAY_COUNT}, (_, index) =>
    addDays(firstDate, index),
  );
  const selectedDate = dates.find(date => date === earlierDate) ?? lastDate;
  return {
    date: selectedDate,
    daysAgo: dates.filter(date => date > selectedDate).length,
    dates,
    firstDate,
    lastDate,
    select: date => setEarlierDate(date < lastDate ? date : undefined),
  };
}
