import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {
  AppText,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Section,
} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {isAvailable} from '../../../utils/rotation';
import {usePositionTexts} from '../rotation/usePositionTexts';

interface Props {
  entry: RotationEntry;
  rotation: RotationEntry[];
}

/** Compares `entry` with each available technician above her and with the one directly below. */
const PositionExplanation = ({entry, rotation}: Props) => {
  const {t} = useTranslation();
  const {formatNames} = useFormatters();
  const {getService, getShortName} = useBoardLookups();
  const {describePair} = usePositionTexts();
  const availableEntries = rotation.filter(isAvailable);
  const entriesAbove = availableEntries.slice(0, entry.position - 1);
  const entryBelow = availableEntries[entry.position];
  const excludedNames = entry.excludedServiceIds.map(id => getService(id).name);

  function renderReasons() {
    if (entry.status !== 'available') {
      const message = t(`board.why.${entry.status}`, {
        position: entry.returnPosition,
      });
      return <Notice tone="neutral" icon={Info} message={message} />;
    }
    if (availableEntries.length === 1) {
      return (
        <Notice tone="neutral" icon={Info} message={t('board.why.only')} />
      );
    }
    return (
      <ListCard isMuted>
        {entriesAbove.map(other => (
          <ListRow
            key={other.membershipId}
            leading={<IconTile icon={ArrowDown} tone="neutral" />}
            title={t('board.why.behind', {
              name: getShortName(other.membershipId),
            })}
            detail={describePair(other, entry)}
          />
        ))}
        {entryBelow && (
          <ListRow
            leading={<IconTile icon={ArrowUp} tone="success" />}
            title={t('board.why.aheadOf', {
              name: getShortName(entryBelow.membershipId),
            })}
            detail={describePair(entry, entryBelow)}
          />
        )}
      </ListCard>
    );
  }

  return (
    <Section title={t('board.why.title')}>
      {renderReasons()}
      <AppText variant="caption">{t('board.why.rule')}</AppText>
      {excludedNames.length > 0 && (
        <AppText variant="caption">
          {t('board.why.skips', {
            services: formatNames(excludedNames, 'services'),
          })}
        </AppText>
      )}
    </Section>
  );
};

export default PositionExplanation;
