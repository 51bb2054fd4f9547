import ChangePasswordScreen from '../screens/auth/ChangePasswordScreen';
import CreateAccountScreen from '../screens/auth/CreateAccountScreen';
import DeleteAccountScreen from '../screens/auth/DeleteAccountScreen';
import NoShopScreen from '../screens/auth/NoShopScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import ShopInactiveScreen from '../screens/auth/ShopInactiveScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import {shopSetupRoutes} from './manageRoutes';
import {Stack} from './stack';

// Some screens exist in several session phases. A group's `navigationKey`
// closes them when the phase changes, so the new phase starts at its first screen.

export const signedOutRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);

export const noShopRoutes = (
  <Stack.Group navigationKey="noShop">
    <Stack.Screen name="NoShop" component={NoShopScreen} />
    {shopSetupRoutes}
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

export const shopInactiveRoutes = (
  <Stack.Group navigationKey="shopInactive">
    <Stack.Screen name="ShopInactive" component={ShopInactiveScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

export const memberAccountRoutes = (
  <Stack.Group navigationKey="inShop">
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
