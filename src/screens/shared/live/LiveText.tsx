import type {ComponentProps} from 'react';
import {AppText} from '../../../components/ui';
import {useServerNow} from '../../../hooks/useServerNow';

interface Props extends ComponentProps<typeof AppText> {
  getText: (serverNowMs: number) => string;
}

/** Text that depends on the time. Each tick renders only this element. */
const LiveText = ({getText, ...textProps}: Props) => (
  <AppText isNumeric {...textProps}>
    {getText(useServerNow())}
  </AppText>
);

export default LiveText;
