import {useNotifications} from '../hooks/notifications/useNotifications';
import {useLiveFeed} from '../hooks/useLiveFeed';
import MyTurnSheet from '../screens/board/MyTurnSheet';
import TurnAlertBanner from '../screens/board/TurnAlertBanner';
import PermissionPromptSheet from '../screens/settings/components/PermissionPromptSheet';

/** The work and the overlays that last as long as the user is in an active shop, on any screen. */
const ShopSession = () => {
  const deliverPush = useNotifications();
  useLiveFeed(deliverPush);
  return (
    <>
      <TurnAlertBanner />
      <MyTurnSheet />
      <PermissionPromptSheet />
    </>
  );
};

export default ShopSession;
