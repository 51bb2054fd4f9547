import {useNavigation} from '@react-navigation/native';
import type {ReactNode, RefObject} from 'react';
import type {ScrollView} from 'react-native';
import DiscardGuard from '../../../components/DiscardGuard';
import {
  ActionButton,
  Notice,
  ScreenHeader,
  ScreenLayout,
} from '../../../components/ui';
import type {useFormSubmit} from '../../../hooks/useFormSubmit';

interface Props {
  title: string;
  submitLabel: string;
  submission: ReturnType<typeof useFormSubmit>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A form screen with a fixed submit button, which asks before it discards edits. */
const FormLayout = ({
  title,
  submitLabel,
  submission,
  scrollRef,
  children,
}: Props) => {
  const navigation = useNavigation();
  const {submit, isSubmitting, formError, discardGuardProps} = submission;

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          <Notice message={formError} />
          <ActionButton
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      {children}
      <DiscardGuard {...discardGuardProps} />
    </ScreenLayout>
  );
};

export default FormLayout;
