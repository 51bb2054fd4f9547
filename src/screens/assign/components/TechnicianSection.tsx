import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {BoardService, WaitingCustomer} from '../../../api/generatedApi';
import {ListCard, Notice, Section} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {isAvailable} from '../../../utils/rotation';
import TechnicianChoice from '../../shared/assignment/TechnicianChoice';
import type {TechnicianSelection} from '../technicianSelection';

interface Props {
  selection: TechnicianSelection;
  service: BoardService | undefined;
  waitlist: WaitingCustomer[];
  onSelect: (membershipId: string) => void;
}

const TechnicianSection = ({selection, service, waitlist, onSelect}: Props) => {
  const {t} = useTranslation();
  const {formatNames} = useFormatters();
  const {getShortName} = useBoardLookups();
  const {candidates, selectedEntry, skippedEntries} = selection;
  const availableCount = candidates.filter(isAvailable).length;
  const isProposedForWaitlist = waitlist.some(
    ({proposedMembershipId}) =>
      proposedMembershipId === selectedEntry?.membershipId,
  );

  return (
    <Section
      title={t('assign.technician')}
      detail={t('board.rotation.available', {count: availableCount})}>
      {availableCount === 0 && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message={t('assign.nobodyFree')}
        />
      )}
      {service && skippedEntries.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          message={t('assign.passedOver', {
            count: skippedEntries.length,
            names: formatNames(
              skippedEntries.map(entry => getShortName(entry.membershipId)),
            ),
            service: service.name,
          })}
        />
      )}
      {selectedEntry && isProposedForWaitlist && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message={t('assign.customerIsWaiting', {
            name: getShortName(selectedEntry.membershipId),
          })}
        />
      )}
      {candidates.length > 0 && (
        <ListCard role="radiogroup" aria-label={t('assign.technician')}>
          {candidates.map(entry => (
            <TechnicianChoice
              key={entry.membershipId}
              entry={entry}
              service={service}
              isSelected={entry === selectedEntry}
              onPress={() => onSelect(entry.membershipId)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
};

export default TechnicianSection;
