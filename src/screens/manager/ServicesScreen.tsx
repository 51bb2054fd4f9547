import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import type {Board, Service} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {IconButton, ListCard, ScreenLayout, Section} from '../../components/ui';
import {useBoardQuery} from '../../hooks/useBoardQuery';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import ServiceRow from './components/ServiceRow';
import StarterServices from './components/StarterServices';

const ServicesScreen = ({navigation}: ScreenProps<'Services'>) => {
  const {t} = useTranslation();
  const query = useBoardQuery();
  const addService = () => navigation.navigate('ServiceEditor');

  const renderRow = (service: Service) => (
    <ServiceRow
      key={service.id}
      service={service}
      onPress={() =>
        navigation.navigate('ServiceEditor', {serviceId: service.id})
      }
    />
  );

  function renderServices({services}: Board) {
    const activeServices = services.filter(service => !service.archived);
    const archivedServices = services.filter(service => service.archived);
    return (
      <>
        {activeServices.length > 0 ? (
          <ListCard>{activeServices.map(renderRow)}</ListCard>
        ) : (
          <StarterServices onAddOwn={addService} />
        )}
        {archivedServices.length > 0 && (
          <Section
            title={t('manage.services.archivedSection')}
            detail={String(archivedServices.length)}>
            <ListCard>{archivedServices.map(renderRow)}</ListCard>
          </Section>
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <LiveHeader
          title={t('manage.services.title')}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon={Plus}
              variant="primary"
              label={t('manage.services.add')}
              onPress={addService}
            />
          }
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>{renderServices}</QueryView>
    </ScreenLayout>
  );
};

export default ServicesScreen;
