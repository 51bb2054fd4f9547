import type {ReactNode} from 'react';
import ErrorBoundary from '../components/ErrorBoundary';
import {selectBoard} from '../redux/board/selectors';
import {useAppSelector} from '../redux/store';

interface Props {
  children: ReactNode;
}

/** A screen that failed to render is tried again with each new board. */
const ScreenBoundary = ({children}: Props) => (
  <ErrorBoundary resetKey={useAppSelector(selectBoard)}>
    {children}
  </ErrorBoundary>
);

export function renderScreenBoundary({children}: Props) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
