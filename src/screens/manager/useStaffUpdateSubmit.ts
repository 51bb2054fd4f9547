import {useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type UpdateStaffRequest,
  useUpdateStaffMutation,
} from '../../api/generatedApi';
import {useShowToast} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';

/** Submits `form` as an update of membership `id`, then returns to the previous screen. */
export function useStaffUpdateSubmit<Values extends UpdateStaffRequest>(
  id: string,
  form: UseFormReturn<Values>,
  buildRequest: (values: Values) => UpdateStaffRequest = values => values,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [updateStaff] = useUpdateStaffMutation();

  return useFormSubmit(form, {
    send: values =>
      updateStaff({id, updateStaffRequest: buildRequest(values)}).unwrap(),
    onSuccess() {
      showToast({kind: 'success', text: t('manage.staff.saved')});
      navigation.goBack();
    },
  });
}
