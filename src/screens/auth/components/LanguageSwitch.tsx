import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/ui';
import {findSupportedLanguage, LANGUAGE_OPTIONS} from '../../../i18n/languages';
import {languageChosen} from '../../../redux/settings/slice';
import {useAppDispatch} from '../../../redux/store';

interface Props {
  onChange: () => void;
}

const LanguageSwitch = ({onChange}: Props) => {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={findSupportedLanguage([i18n.language])}
      onChange={language => {
        dispatch(languageChosen(language));
        onChange();
      }}
    />
  );
};

export default LanguageSwitch;
