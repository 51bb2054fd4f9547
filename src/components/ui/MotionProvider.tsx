import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {TRANSITION_MS} from '../../theme';

/** react-native-modal treats a duration of 0 as unset. */
const REDUCED_TRANSITION_MS = 1;

const TransitionContext = createContext(TRANSITION_MS);

/** Returns the duration of a transition under the phone's Reduce Motion setting. */
export function useTransitionMs(): number {
  return useContext(TransitionContext);
}

const MotionProvider = ({children}: {children: ReactNode}) => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <TransitionContext
      value={isReduced ? REDUCED_TRANSITION_MS : TRANSITION_MS}>
      {children}
    </TransitionContext>
  );
};

export default MotionProvider;
