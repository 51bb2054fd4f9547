import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {useDependencies} from '../utils/dependenciesContext';
import {ActionButton, ModalSheet} from './ui';

export interface PickerModalProps {
  isVisible: boolean;
  /** The sheet's title. A dialog picker has none. */
  title: string;
  value: string;
  /** Called once, when the user confirms a value. `onClose` follows. */
  onChange: (value: string) => void;
  onClose: () => void;
}

interface Props extends PickerModalProps {
  renderPicker: (pickerProps: {
    value: string;
    locale: string;
    onChange: (value: string) => void;
    onDismiss: () => void;
  }) => ReactNode;
}

/** Presents a system picker as its own dialog, or inline in a sheet with a Done button. */
const PickerModal = ({
  isVisible,
  title,
  value,
  onChange,
  onClose,
  renderPicker,
}: Props) => {
  const {t} = useTranslation();
  const {pickerPresentation} = useDependencies().views;
  // An inline picker reports every value that it passes, so they are held until Done.
  const [draftValue, setDraftValue] = useState<string>();
  const sharedProps = {
    value: draftValue ?? value,
    locale: t('common.locale'),
    onDismiss: onClose,
  };

  function handleClose() {
    setDraftValue(undefined);
    onClose();
  }

  function handleConfirm(confirmedValue: string) {
    onChange(confirmedValue);
    handleClose();
  }

  if (pickerPresentation === 'dialog') {
    return isVisible && renderPicker({...sharedProps, onChange: handleConfirm});
  }
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={handleClose}
      footer={
        <ActionButton
          label={t('common.done')}
          onPress={() => handleConfirm(sharedProps.value)}
        />
      }>
      <View style={styles.picker}>
        {renderPicker({...sharedProps, onChange: setDraftValue})}
      </View>
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  // The iOS calendar is 320 pt wide, so it needs the sheet's margins on a small phone.
  picker: {alignItems: 'center', marginHorizontal: -spacing.xl},
});

export default PickerModal;
