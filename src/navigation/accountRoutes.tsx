import SignInScreen from '../screens/auth/SignInScreen';
import {Stack} from './stack';

export const signedOutRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);
