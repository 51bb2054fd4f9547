import timeCases from '../../server/test/cases/time.json';
import {getTimelineSegments} from '../../src/screens/today/timeline';
import {getWorkTotals} from '../../src/utils/workedTime';
import {getInstant, NOW} from '../support/builders';
import {buildBreak, buildShift, buildShiftTurn} from '../support/shiftBuilders';

const NOW_MS = Date.parse(NOW);

test.each(timeCases.cases)(
  "the minutes of $id match the server's reference values",
  timeCase => {
    const {clockInAt, clockOutAt, evaluatedAt} = timeCase;
    const breaks = timeCase.breaks.map(times =>
      buildBreak({...times, scheduledEndAt: evaluatedAt}),
    );

    const totals = getWorkTotals(
      [buildShift({clockInAt, clockOutAt, breaks})],
      Date.parse(evaluatedAt),
    );

    expect(totals).toMatchObject({
      workedMin: timeCase.expectedWorkedMin,
      breakMin: timeCase.expectedBreakMin,
    });
  },
);

test('an open break stops counting at its scheduled end', () => {
  const breaks = [
    buildBreak({startAt: getInstant(-40), scheduledEndAt: getInstant(-10)}),
  ];

  expect(getWorkTotals([buildShift({breaks})], NOW_MS)).toMatchObject({
    workedMin: 30,
    breakMin: 30,
  });
});

test('each shift is floored before the shifts are summed', () => {
  const shift = buildShift({clockInAt: getInstant(-10.75)});

  expect(getWorkTotals([shift, shift], NOW_MS).workedMin).toBe(20);
});

test('the timeline clips turns to a shift that a correction shortened', () => {
  const turns = [
    buildShiftTurn({
      id: 'outside',
      startedAt: getInstant(-120),
      endedAt: getInstant(-90),
    }),
    buildShiftTurn({
      id: 'overlapping',
      startedAt: getInstant(-80),
      endedAt: getInstant(-45),
    }),
  ];

  expect(getTimelineSegments(buildShift(), turns, NOW_MS)).toMatchObject([
    {id: 'overlapping', startPercent: 0, widthPercent: 25},
  ]);
});
