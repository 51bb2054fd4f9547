import {useLiveFeed} from '../hooks/useLiveFeed';

/** The work and the overlays that last as long as the user is in an active shop, on any screen. */
const ShopSession = () => {
  useLiveFeed(() => {});
  return null;
};

export default ShopSession;
