import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {myTurnOpened} from '../../redux/board/slice';
import {useAppDispatch} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';

const TAB_BY_PUSH_TYPE = {
  'rotation.next': 'Board',
  'break.started': 'Clock',
  'break.ended': 'Board',
} as const;

/** Opens what a tapped notification is about, including a tap that started the app. */
export function useNotificationTaps(): void {
  const {pushService} = useDependencies();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      pushService.onOpen(payload => {
        if ('turnId' in payload) {
          dispatch(myTurnOpened(payload.turnId));
        } else {
          const screen = TAB_BY_PUSH_TYPE[payload.type];
          navigation.navigate('Tabs', {screen}, {pop: true});
        }
      }),
    [dispatch, navigation, pushService],
  );
}
