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

interface Props {
  record: TurnRecord;
}

/** Every turn and adjustment that adds up to the technician's count. */
const TurnLedger = ({record}: Props) => {
  const {t} = useTranslation();
  const {formatTime, formatTurns} = useFormatters();
  const {getService} = useBoardLookups();

  const lines = [
    ...record.finishedTurns.map(turn => ({
      id: turn.id,
      at: turn.endedAt,
      title: getService(turn.serviceId).name,
      detail: joinDetails(
        turn.customerLabel,
        turn.source !== 'walk_in' && t(`common.source.${turn.source}`),
      ),
      color: getServiceColor(getService(turn.serviceId).colorHex).hex,
      amount: turn.credit,
    })),
    ...record.adjustments.map(adjustment => ({
      id: adjustment.id,
      at: adjustment.createdAt,
      title: t(`board.ledger.${adjustment.kind}`),
      detail: adjustment.reason,
      color: colors.controlBorder,
      amount: adjustment.amount,
    })),
  ].sort((a, b) => a.at.localeCompare(b.at));

  return (
    <Section
      title={t('board.ledger.title')}
      detail={formatTurns(record.turnCredit)}>
      {lines.length === 0 ? (
        <AppText variant="secondary">{t('board.ledger.empty')}</AppText>
      ) : (
        <ListCard isMuted>
          {lines.map(({id, at, title, detail, color, amount}) => (
            <ListRow
              key={id}
              leading={<ColorDot color={color} />}
              title={title}
              detail={joinDetails(formatTime(at), detail)}
              trailing={
                <AppText variant="row">{formatSignedCredit(amount)}</AppText>
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
};

export default TurnLedger;
