import type {ReactNode} from 'react';
import type {Board} from '../../../api/generatedApi';
import QueryView from '../../../components/QueryView';
import {Skeleton} from '../../../components/ui';
import {useBoardQuery} from '../../../hooks/useBoardQuery';

interface Props {
  children: (board: Board) => ReactNode;
}

/** Renders the stored board, or the loading or error state while there is none. */
const BoardView = ({children}: Props) => (
  <QueryView query={useBoardQuery()} skeleton={<Skeleton hasBanner />}>
    {children}
  </QueryView>
);

export default BoardView;
