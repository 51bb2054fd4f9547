import type {TFunction} from 'i18next';
import type {
  ChangedRules,
  HistoryEntry,
  HistoryMember,
} from '../../api/generatedApi';

interface TextContext {
  t: TFunction;
  formatTurns: (credit: number) => string;
  formatDuration: (totalMin: number) => string;
  shortNamesById: Map<string, string>;
}

/** A removed member is not on the board, and keeps her full name. */
function getMemberName(
  member: HistoryMember | null,
  {shortNamesById}: TextContext,
): string {
  return member
    ? (shortNamesById.get(member.membershipId) ?? member.displayName)
    : '';
}

function getSentence(
  {actor, subject, previousMember, change}: HistoryEntry,
  context: TextContext,
): string {
  const {t, formatTurns} = context;
  const names = {
    actor: getMemberName(actor, context),
    name: getMemberName(subject, context),
  };
  const values = {
    ...names,
    service: 'serviceName' in change ? change.serviceName : '',
  };
  const actorKind =
    actor && actor.membershipId !== subject?.membershipId ? 'other' : 'own';

  switch (change.action) {
    case 'shift.opened':
    case 'shift.closed':
    case 'turn.started':
    case 'turn.finished':
      return t(`desk.history.${change.action}.${actorKind}`, values);
    case 'break.started':
    case 'break.ended':
      return t(
        `desk.history.${change.action}.${actor ? actorKind : 'automatic'}`,
        names,
      );
    case 'skills.updated':
    case 'rules.updated':
    case 'turn.assigned':
    case 'turn.cancelled':
    case 'turn.reopened':
    case 'waitlist.added':
    case 'waitlist.updated':
    case 'waitlist.removed':
      return t(`desk.history.${change.action}`, values);
    case 'turn.reassigned':
      return t('desk.history.turn.reassigned', {
        ...values,
        previousName: getMemberName(previousMember, context),
      });
    case 'turn.service_changed':
      return t('desk.history.turn.service_changed', {
        ...values,
        previousService: change.previousServiceName,
      });
    case 'credit.adjusted':
      return t(
        `desk.history.credit.${change.amount > 0 ? 'added' : 'subtracted'}`,
        {
          ...names,
          turns: formatTurns(Math.abs(change.amount)),
        },
      );
    case 'credit.late_arrival':
      return t('desk.history.credit.late_arrival', {
        ...names,
        turns: formatTurns(change.amount),
      });
    case 'rotation.moved':
      return t('desk.history.rotation.moved', {
        ...names,
        fromPosition: change.fromPosition,
        toPosition: change.toPosition,
      });
  }
}

/** A whole turn is the usual case and needs no note. */
function getCreditNotes(
  credit: number,
  {t, formatTurns}: TextContext,
): string[] {
  if (credit === 0) {
    return [t('desk.history.note.notCounted')];
  }
  return credit === 1
    ? []
    : [t('desk.history.note.counts', {turns: formatTurns(credit)})];
}

function getRuleNotes(
  rules: ChangedRules,
  {t, formatDuration}: TextContext,
): string[] {
  const {
    lateArrivalPolicy,
    maxConcurrentAutoBreaks: breakLimit,
    breakAfterMin,
    breakLengthMin,
  } = rules;
  const countingNotes = (
    ['requestCountsAsTurn', 'appointmentCountsAsTurn'] as const
  )
    .filter(rule => rule in rules)
    .map(rule => t(`desk.history.rule.${rule}.${rules[rule] ? 'on' : 'off'}`));
  return [
    ...countingNotes,
    lateArrivalPolicy && t(`desk.history.rule.${lateArrivalPolicy}`),
    breakAfterMin &&
      t('desk.history.rule.breakAfter', {
        duration: formatDuration(breakAfterMin),
      }),
    breakLengthMin &&
      t('desk.history.rule.breakLength', {
        duration: formatDuration(breakLengthMin),
      }),
    breakLimit && t('desk.history.rule.breakLimit', {count: breakLimit}),
    breakLimit === null && t('desk.history.rule.noBreakLimit'),
  ].filter(note => typeof note === 'string');
}

function getNotes(
  {subject, overriddenMember, change}: HistoryEntry,
  context: TextContext,
): string[] {
  const {t, formatTurns} = context;
  switch (change.action) {
    case 'turn.assigned':
      return overriddenMember
        ? [
            t('desk.history.note.proposed', {
              name: getMemberName(overriddenMember, context),
            }),
          ]
        : [];
    case 'turn.finished':
      return getCreditNotes(change.credit, context);
    case 'turn.cancelled':
      return getCreditNotes(0, context);
    case 'turn.reopened':
      return [t('desk.history.note.reopened')];
    case 'turn.reassigned':
      return change.isFinished
        ? [
            t('desk.history.note.alreadyFinished'),
            ...getCreditNotes(change.credit, context),
          ]
        : [];
    case 'turn.service_changed':
      return change.credit === change.previousCredit
        ? []
        : [
            t('desk.history.note.recounted', {
              turns: formatTurns(change.credit),
              previousTurns: formatTurns(change.previousCredit),
            }),
          ];
    case 'credit.adjusted':
      return [t('desk.history.note.reason', {reason: change.reason})];
    case 'waitlist.added':
    case 'waitlist.updated':
      return subject
        ? [
            t('desk.history.note.requested', {
              name: getMemberName(subject, context),
            }),
          ]
        : [];
    case 'rules.updated':
      return getRuleNotes(change.rules, context);
    default:
      return [];
  }
}

/** Returns what happened as one sentence, and its reasons or effects as further sentences. */
export function describeHistoryEntry(
  entry: HistoryEntry,
  context: TextContext,
) {
  return {
    sentence: getSentence(entry, context),
    notes: getNotes(entry, context),
  };
}
