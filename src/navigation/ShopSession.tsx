import {useLiveFeed} from '../hooks/useLiveFeed';
import MyTurnSheet from '../screens/board/MyTurnSheet';
import TurnAlertBanner from '../screens/board/TurnAlertBanner';

/** The work and the overlays that last as long as the user is in an active shop, on any screen. */
const ShopSession = () => {
  useLiveFeed(() => {});
  return (
    <>
      <TurnAlertBanner />
      <MyTurnSheet />
    </>
  );
};

export default ShopSession;
