const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_CORNER_RADIUS = 5;
const MIN_BAR_HEIGHT = 3;

export interface DayMinutes {
  date: string;
  workedMin: number;
}

/** Sums the rows' minutes per date. Every row lists the same dates in the same order. */
export function sumDays(rows: {days: DayMinutes[]}[]): DayMinutes[] {
  return (rows[0]?.days ?? []).map(({date}, index) => ({
    date,
    workedMin: rows.reduce(
      (total, {days}) => total + (days[index]?.workedMin ?? 0),
      0,
    ),
  }));
}

export function getLongestDayMin(days: DayMinutes[]): number {
  return days.reduce((longest, day) => Math.max(longest, day.workedMin), 0);
}

/**
 * Returns one SVG path with a rounded bar for each positive fraction of
 * `height`, so 93 days cost one native view. A fraction above 1 is drawn as 1.
 */
export function buildBarPath(
  fractions: number[],
  width: number,
  height: number,
): string {
  const slotWidth = width / fractions.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);

  function buildBar(fraction: number, index: number): string {
    const barHeight = Math.max(Math.min(fraction, 1) * height, MIN_BAR_HEIGHT);
    const radius = Math.min(barWidth / 2, barHeight / 2, MAX_CORNER_RADIUS);
    const left = index * slotWidth + (slotWidth - barWidth) / 2;
    const right = left + barWidth;
    const top = height - barHeight;
    const arc = `A${radius} ${radius} 0 0 1`;
    return [
      `M${left} ${top + radius} ${arc} ${left + radius} ${top}`,
      `H${right - radius} ${arc} ${right} ${top + radius}`,
      `V${height - radius} ${arc} ${right - radius} ${height}`,
      `H${left + radius} ${arc} ${left} ${height - radius} Z`,
    ].join(' ');
  }

  return fractions
    .flatMap((fraction, index) =>
      fraction > 0 ? buildBar(fraction, index) : [],
    )
    .join(' ');
}
