import {useTranslation} from 'react-i18next';
import {useExportTimesheetMutation} from '../../api/generatedApi';
import {useShowToast} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {findSupportedLanguage} from '../../i18n/languages';
import {useDependencies} from '../../utils/dependenciesContext';
import type {DateRange} from './dateRange';

/** Returns a function that downloads the CSV of a range and opens the share sheet. */
export function useTimesheetExport(): (range: DateRange) => Promise<void> {
  const {t, i18n} = useTranslation();
  const {sharing} = useDependencies();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [exportTimesheet] = useExportTimesheetMutation();

  return async ({from, to}) => {
    const language = findSupportedLanguage([i18n.language]);
    const result = await exportTimesheet({from, to, language});
    if (result.error) {
      showToast({kind: 'error', text: getErrorMessage(result.error)});
      return;
    }
    try {
      await sharing.shareCsvFile(
        t('timesheets.export.fileName', {from, to}),
        result.data,
      );
    } catch {
      showToast({kind: 'error', text: t('timesheets.export.failed')});
    }
  };
}
