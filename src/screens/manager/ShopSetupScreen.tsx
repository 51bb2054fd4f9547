import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {
  useCreateShopMutation,
  useUpdateShopMutation,
} from '../../api/generatedApi';
import {limits} from '../../api/generatedLimits';
import {FormInput, useShowToast} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {selectShop} from '../../redux/session/selectors';
import {refreshAccount} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import {useDependencies} from '../../utils/dependenciesContext';
import {getChangedValues} from '../../utils/changedValues';
import BreakRuleFields from './components/BreakRuleFields';
import FormLayout from './components/FormLayout';
import TimeZoneField from './components/TimeZoneField';
import ZoneFields from './components/ZoneFields';
import {
  convertToShopSettings,
  createShopFormValues,
  type ShopFormValues,
} from './shopForm';

/** Creates the shop of a user who has none, and edits it for a manager. */
const ShopSetupScreen = ({navigation, route}: ScreenProps<'ShopSetup'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {device} = useDependencies();
  const shop = useAppSelector(selectShop);
  const [createShop] = useCreateShopMutation();
  const [updateShop] = useUpdateShopMutation();
  const [defaultValues] = useState(() =>
    createShopFormValues(shop, device.getTimeZone()),
  );
  const form = useForm({defaultValues});
  const {control, setValue, setFocus} = form;

  const chosenTimeZone = route.params?.timeZone;
  useEffect(() => {
    if (chosenTimeZone) {
      setValue('timeZone', chosenTimeZone, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [chosenTimeZone, setValue]);

  // The time zone is the last field, and has no input whose focus would reveal its error.
  const scrollRef = useRef<ScrollView>(null);
  const timeZoneError = form.formState.errors.timeZone;
  useEffect(() => {
    if (timeZoneError) {
      scrollRef.current?.scrollToEnd();
    }
  }, [timeZoneError]);

  async function saveShop(values: ShopFormValues) {
    const settings = convertToShopSettings(values);
    const request = shop
      ? updateShop({
          updateShopRequest: getChangedValues(
            convertToShopSettings(defaultValues),
            settings,
          ),
        })
      : createShop({
          createShopRequest: {...settings, displayName: values.displayName},
        });
    try {
      return await request.unwrap();
    } finally {
      // A request that timed out may have succeeded.
      await dispatch(refreshAccount());
    }
  }

  const submission = useFormSubmit(form, {
    send: saveShop,
    onSuccess({name}) {
      if (shop) {
        showToast({kind: 'success', text: t('manage.shop.saved')});
        navigation.goBack();
      } else {
        showToast({kind: 'success', text: t('manage.shop.created', {name})});
      }
    },
  });

  return (
    <FormLayout
      title={t('manage.shop.title')}
      submitLabel={t(shop ? 'manage.shop.save' : 'manage.shop.create')}
      submission={submission}
      scrollRef={scrollRef}>
      {!shop && (
        <FormInput
          control={control}
          name="displayName"
          label={t('manage.shop.displayName')}
          hint={t('manage.shop.displayNameHint')}
          limits={limits.CreateShopRequest.displayName}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('name')}
        />
      )}
      <FormInput
        control={control}
        name="name"
        label={t('manage.shop.name')}
        limits={limits.CreateShopRequest.name}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('addressText')}
      />
      <FormInput
        control={control}
        name="addressText"
        label={t('manage.shop.address')}
        limits={limits.CreateShopRequest.addressText}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <ZoneFields form={form} />
      <BreakRuleFields control={control} />
      <TimeZoneField control={control} />
    </FormLayout>
  );
};

export default ShopSetupScreen;
