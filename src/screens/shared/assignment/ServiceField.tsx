import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/ui';
import ServicePicker from './ServicePicker';

/** The required `serviceId` of the enclosing `FormProvider`. The form shows its error. */
const ServiceField = () => {
  const {t} = useTranslation();
  const {control} = useFormContext<{serviceId: string}>();
  const {field} = useController({
    control,
    name: 'serviceId',
    rules: {required: t('assign.chooseService')},
  });

  return (
    <Section title={t('assign.service')}>
      <ServicePicker selectedId={field.value} onSelect={field.onChange} />
    </Section>
  );
};

export default ServiceField;
