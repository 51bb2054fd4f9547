import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useGetShiftQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {ScreenHeader, ScreenLayout} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import ShiftForm from './components/ShiftForm';

const ShiftEditorScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'ShiftEditor'>) => {
  const {t} = useTranslation();
  const query = useLiveQuery(
    useGetShiftQuery('shiftId' in params ? {id: params.shiftId} : skipToken),
  );
  const shift = query.currentData;

  if (!('shiftId' in params)) {
    return <ShiftForm {...params} />;
  }
  if (shift) {
    return (
      <ShiftForm
        membershipId={shift.membershipId}
        displayName={shift.displayName}
        date={shift.date}
        shift={shift}
        refetchShift={query.refetch}
      />
    );
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('timesheets.editor.correctTitle')}
          onBack={navigation.goBack}
        />
      }>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
};

export default ShiftEditorScreen;
