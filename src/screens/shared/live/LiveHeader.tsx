import type {ComponentProps} from 'react';
import {ScreenHeader} from '../../../components/ui';
import ConnectionBanner from './ConnectionBanner';

/** The header of a screen whose content depends on the live feed. */
const LiveHeader = (props: ComponentProps<typeof ScreenHeader>) => (
  <>
    <ScreenHeader {...props} />
    <ConnectionBanner />
  </>
);

export default LiveHeader;
