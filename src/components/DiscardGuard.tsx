import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationModal, useSheetState} from './ui';

interface Props {
  isDirty: boolean;
  /** True once the form is saved, so the navigation that follows is not questioned. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before the back button or gesture discards an edited form. */
const DiscardGuard = ({isDirty, isSavedRef}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const prompt = useSheetState<NavigationAction>();

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      prompt.open(action);
    }
  });

  return (
    <ConfirmationModal
      isVisible={prompt.isVisible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
      onConfirm={() => prompt.item && navigation.dispatch(prompt.item)}
      onClose={prompt.close}
    />
  );
};

export default DiscardGuard;
