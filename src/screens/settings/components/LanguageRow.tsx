import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceRow, IconTile, ListRow, ModalSheet} from '../../../components/ui';
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGE_OPTIONS,
} from '../../../i18n/languages';
import {selectChosenLanguage} from '../../../redux/settings/selectors';
import {languageChosen} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';

const LanguageRow = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector(selectChosenLanguage);
  const [isChoosing, setIsChoosing] = useState(false);
  const phoneOption = {value: null, label: t('settings.language.phone')};

  function chooseLanguage(language: Language | null) {
    dispatch(languageChosen(language));
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('account.language')}
        detail={
          chosenLanguage ? LANGUAGE_NAMES[chosenLanguage] : phoneOption.label
        }
        onPress={() => setIsChoosing(true)}
      />
      <ModalSheet
        isVisible={isChoosing}
        title={t('account.language')}
        onClose={() => setIsChoosing(false)}>
        <View role="radiogroup" aria-label={t('account.language')}>
          {[phoneOption, ...LANGUAGE_OPTIONS].map(({value, label}) => (
            <ChoiceRow
              key={value ?? 'phone'}
              title={label}
              isSelected={value === chosenLanguage}
              onPress={() => chooseLanguage(value)}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
};

export default LanguageRow;
