import {
  createContext,
  type Dispatch,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useReducer,
  useRef,
} from 'react';
import {Platform} from 'react-native';

interface OverlayState {
  /** The overlays that ask to be visible, oldest first. */
  requestedIds: string[];
  /** The overlay that is on screen, including while it animates out. */
  presentedId: string | null;
}

interface OverlayAction {
  type: 'requested' | 'released' | 'presented' | 'dismissed';
  id: string;
}

const INITIAL_STATE: OverlayState = {requestedIds: [], presentedId: null};

const StateContext = createContext(INITIAL_STATE);
const DispatchContext = createContext<Dispatch<OverlayAction>>(() => {});

function reduceOverlays(
  state: OverlayState,
  {type, id}: OverlayAction,
): OverlayState {
  const otherIds = state.requestedIds.filter(otherId => otherId !== id);
  switch (type) {
    case 'requested':
      return {...state, requestedIds: [...otherIds, id]};
    case 'released':
      return {...state, requestedIds: otherIds};
    case 'presented':
      return {...state, presentedId: id};
    case 'dismissed':
      return state.presentedId === id ? {...state, presentedId: null} : state;
  }
}

/**
 * iOS drops a modal that is presented while another is visible or leaving.
 * The newest request is therefore shown once the previous overlay has left,
 * and an overlay that was displaced returns when the newer one closes.
 */
export function useOverlay(isRequested: boolean) {
  const id = useId();
  const {requestedIds, presentedId} = useContext(StateContext);
  const dispatch = useContext(DispatchContext);
  // `onModalHide` precedes the dismissal of the iOS view controller. `onDismiss`
  // follows it, but only on iOS and only for a modal that reported `onShow`.
  const isAwaitingDismissRef = useRef(false);

  useEffect(() => {
    if (isRequested) {
      dispatch({type: 'requested', id});
      return () => dispatch({type: 'released', id});
    }
  }, [dispatch, id, isRequested]);

  useEffect(() => () => dispatch({type: 'dismissed', id}), [dispatch, id]);

  return {
    isVisible: requestedIds.at(-1) === id && (presentedId ?? id) === id,
    onModalWillShow: () => dispatch({type: 'presented', id}),
    onShow() {
      isAwaitingDismissRef.current = Platform.OS === 'ios';
    },
    onModalHide() {
      if (!isAwaitingDismissRef.current) {
        dispatch({type: 'dismissed', id});
      }
    },
    onDismiss() {
      if (isAwaitingDismissRef.current) {
        isAwaitingDismissRef.current = false;
        dispatch({type: 'dismissed', id});
      }
    },
  };
}

export function useIsOverlayPresented(): boolean {
  return useContext(StateContext).presentedId !== null;
}

const OverlayProvider = ({children}: {children: ReactNode}) => {
  const [state, dispatch] = useReducer(reduceOverlays, INITIAL_STATE);
  return (
    <DispatchContext value={dispatch}>
      <StateContext value={state}>{children}</StateContext>
    </DispatchContext>
  );
};

export default OverlayProvider;
