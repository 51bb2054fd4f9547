import {useTranslation} from 'react-i18next';
import type {TurnRecord} from '../../../api/generatedApi';
import {
  AppText,
  ColorDot,
  ListCard,
  ListRow,
  Section,
} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatSignedCredit} from '../../../i18n/formatters';
import {colors, getServiceColor} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import type {RecordedTurn} from '../corrections/turnCorrections';
import {getLedgerLines, type LedgerLine} from './ledger';

interface Props {
  record: TurnRecord;
  /** The board's business date. */
  date: string;
  /** Makes each finished turn a button. */
  onSelectTurn?: (turn: RecordedTurn) => void;
}

/** Every turn and adjustment that adds up to the technician's count. */
const TurnLedger = ({record, date, onSelectTurn}: Props) => {
  const {t} = useTranslation();
  const {formatTime, formatTimeRange, formatTurns} = useFormatters();
  const {getService} = useBoardLookups();
  const lines = getLedgerLines(record);

  function renderLine({id, at, turn, adjustment}: LedgerLine) {
    const amount = (
      <AppText variant="row">
        {formatSignedCredit(turn ? turn.credit : adjustment.amount)}
      </AppText>
    );
    if (adjustment) {
      return (
        <ListRow
          key={id}
          leading={<ColorDot color={colors.controlBorder} />}
          title={t(`board.ledger.${adjustment.kind}`)}
          detail={joinDetails(formatTime(at), adjustment.reason)}
          trailing={amount}
        />
      );
    }
    const service = getService(turn.serviceId);
    return (
      <ListRow
        key={id}
        leading={<ColorDot color={getServiceColor(service.colorHex).hex} />}
        title={service.name}
        detail={joinDetails(
          formatTimeRange(turn.startedAt, turn.endedAt, date),
          turn.customerLabel,
          turn.source !== 'walk_in' && t(`common.source.${turn.source}`),
        )}
        trailing={amount}
        onPress={onSelectTurn && (() => onSelectTurn(turn))}
      />
    );
  }

  return (
    <Section
      title={t('board.ledger.title')}
      detail={formatTurns(record.turnCredit)}>
      {lines.length === 0 ? (
        <AppText variant="secondary">{t('board.ledger.empty')}</AppText>
      ) : (
        <ListCard isMuted>{lines.map(renderLine)}</ListCard>
      )}
    </Section>
  );
};

export default TurnLedger;
