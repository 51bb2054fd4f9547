import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import DiscardGuard from '../../../components/DiscardGuard';
import {
  ActionButton,
  FormInput,
  Notice,
  ScreenLayout,
} from '../../../components/ui';
import {useDependencies} from '../../../utils/dependenciesContext';
import LiveHeader from '../../shared/live/LiveHeader';
import {type ShiftFormOptions, useShiftForm} from '../useShiftForm';
import {useShopCalendar} from '../useShopCalendar';
import BreakFields from './BreakFields';
import ClockFields from './ClockFields';
import HoursPreview from './HoursPreview';

interface Props extends ShiftFormOptions {
  displayName: string;
  /** The shift's date until a clock-in is picked. */
  date: string;
}

const ShiftForm = ({displayName, date, ...options}: Props) => {
  const {shift} = options;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useDependencies();
  const {timeZone, getDate} = useShopCalendar();
  const form = useShiftForm(options);
  const shiftDate = form.draft.clockInAt ? getDate(form.draft.clockInAt) : date;

  return (
    <ScreenLayout
      header={
        <LiveHeader
          eyebrow={displayName}
          title={t(`timesheets.editor.${shift ? 'correctTitle' : 'addTitle'}`)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <Notice message={form.formError} />
          <HoursPreview form={form} shift={shift} />
          <ActionButton
            label={t(
              `timesheets.editor.${shift ? 'saveCorrection' : 'saveAddition'}`,
            )}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      {device.getTimeZone() !== timeZone && (
        <Notice
          tone="neutral"
          icon={Globe}
          message={t('timesheets.editor.shopTimeZone')}
        />
      )}
      <ClockFields form={form} shift={shift} shiftDate={shiftDate} />
      <BreakFields form={form} shiftDate={shiftDate} />
      <FormInput
        control={form.control}
        name="reason"
        label={t('timesheets.editor.reason')}
        placeholder={t('timesheets.editor.reasonPlaceholder')}
        hint={t('timesheets.editor.reasonHint', {name: displayName})}
        limits={limits.CorrectShiftRequest.reason}
        hasCounter
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <DiscardGuard {...form.discardGuardProps} />
    </ScreenLayout>
  );
};

export default ShiftForm;
