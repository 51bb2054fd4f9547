import type {ReactNode} from 'react';
import ErrorBoundary from '../components/ErrorBoundary';
import {selectBoard} from '../redux/board/selectors';
import {renderFailed} from '../redux/board/slice';
import {useAppDispatch, useAppSelector} from '../redux/store';

interface Props {
  children: ReactNode;
}

/** Content that failed to render is tried again with each new board. */
const ScreenBoundary = ({children}: Props) => {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      resetKey={useAppSelector(selectBoard)}
      onError={() => dispatch(renderFailed())}>
      {children}
    </ErrorBoundary>
  );
};

export function renderScreenBoundary({children}: Props) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

export default ScreenBoundary;
