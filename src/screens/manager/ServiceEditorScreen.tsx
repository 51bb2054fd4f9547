import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type Service,
  type TurnWeight,
  useCreateServiceMutation,
  useUpdateServiceMutation,
} from '../../api/generatedApi';
import {
  ActionButton,
  ConfirmationModal,
  Notice,
  useShowToast,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import {getChangedValues} from '../../utils/changedValues';
import FormLayout from './components/FormLayout';
import ServiceFields, {
  type ServiceFormValues,
} from './components/ServiceFields';
import {proposeColor} from './serviceDefaults';

const DEFAULT_DURATION_MIN = 45;

function createFormValues(
  service: Service | undefined,
  otherServices: Service[],
): ServiceFormValues {
  return {
    name: service?.name ?? '',
    colorHex: service?.colorHex ?? proposeColor(otherServices),
    durationMin: service?.durationMin ?? DEFAULT_DURATION_MIN,
    turnWeight: (service?.turnWeight ?? 1) as TurnWeight,
    archived: service?.archived ?? false,
  };
}

const ServiceEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'ServiceEditor'>) => {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const services = useAppSelector(selectBoard)?.services ?? [];
  const service = services.find(({id}) => id === route.params?.serviceId);
  const otherServices = services.filter(
    other => other !== service && !other.archived,
  );
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const [defaultValues] = useState(() =>
    createFormValues(service, otherServices),
  );
  const form = useForm({defaultValues});

  function getSuccessMessage({name, archived}: Service) {
    if (archived === defaultValues.archived) {
      return t('manage.services.saved', {name});
    }
    return t(
      archived ? 'manage.services.archived' : 'manage.services.restored',
      {name},
    );
  }

  const submission = useFormSubmit(form, {
    send: values =>
      (service
        ? updateService({
            id: service.id,
            updateServiceRequest: getChangedValues(defaultValues, values),
          })
        : createService({createServiceRequest: values})
      ).unwrap(),
    onSuccess(savedService) {
      showToast({kind: 'success', text: getSuccessMessage(savedService)});
      navigation.goBack();
    },
    fieldByErrorCode: {SERVICE_NAME_TAKEN: 'name'},
  });

  /** Saves the other edits too, so a service whose name was taken can be renamed and restored at once. */
  async function submitWithArchived(archived: boolean) {
    form.setValue('archived', archived);
    await submission.submit();
    form.setValue('archived', defaultValues.archived);
  }

  return (
    <FormLayout
      title={t(service ? 'manage.services.edit' : 'manage.services.add')}
      submitLabel={t('common.save')}
      submission={submission}>
      {defaultValues.archived && (
        <>
          <Notice
            tone="neutral"
            icon={Archive}
            message={t('manage.services.archivedNotice')}
          />
          <ActionButton
            variant="secondary"
            icon={ArchiveRestore}
            label={t('manage.services.restore')}
            onPress={() => submitWithArchived(false)}
          />
        </>
      )}
      <ServiceFields control={form.control} otherServices={otherServices} />
      {service && !defaultValues.archived && (
        <>
          <ActionButton
            variant="dangerText"
            size="small"
            icon={Archive}
            label={t('manage.services.archive')}
            onPress={() => setIsConfirmingArchive(true)}
          />
          <ConfirmationModal
            isVisible={isConfirmingArchive}
            title={t('manage.services.archiveTitle', {name: service.name})}
            message={t('manage.services.archiveMessage')}
            confirmLabel={t('manage.services.archive')}
            onConfirm={() => submitWithArchived(true)}
            onClose={() => setIsConfirmingArchive(false)}
          />
        </>
      )}
    </FormLayout>
  );
};

export default ServiceEditorScreen;
