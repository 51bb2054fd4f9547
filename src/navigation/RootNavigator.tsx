import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import Toast from '../components/ui/Toast';
import {useI18n} from '../hooks/useI18n';
import {selectIsManager, selectSessionPhase} from '../redux/session/selectors';
import {useAppSelector} from '../redux/store';
import LoadingScreen from '../screens/auth/LoadingScreen';
import {colors} from '../theme';
import {
  memberAccountRoutes,
  noShopRoutes,
  shopInactiveRoutes,
  signedOutRoutes,
} from './accountRoutes';
import ScreenBoundary, {renderScreenBoundary} from './ScreenBoundary';
import {managerRoutes, memberRoutes} from './shopRoutes';
import ShopSession from './ShopSession';
import {Stack} from './stack';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

/** Mounts one branch of screens from the session state. */
const RootNavigator = () => {
  const i18n = useI18n();
  const phase = useAppSelector(selectSessionPhase);
  const isManager = useAppSelector(selectIsManager);

  return (
    <I18nextProvider i18n={i18n}>
      <ScreenBoundary>
        <NavigationContainer theme={NAVIGATION_THEME}>
          <Stack.Navigator
            screenOptions={{headerShown: false}}
            screenLayout={renderScreenBoundary}>
            {phase === 'loading' && (
              <Stack.Screen name="Loading" component={LoadingScreen} />
            )}
            {phase === 'signedOut' && signedOutRoutes}
            {phase === 'noShop' && noShopRoutes}
            {phase === 'shopInactive' && shopInactiveRoutes}
            {phase === 'inShop' && memberRoutes}
            {phase === 'inShop' && memberAccountRoutes}
            {phase === 'inShop' && isManager && managerRoutes}
          </Stack.Navigator>
          {phase === 'inShop' && <ShopSession />}
          <Toast />
        </NavigationContainer>
      </ScreenBoundary>
    </I18nextProvider>
  );
};

export default RootNavigator;
