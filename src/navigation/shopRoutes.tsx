import {Stack} from './stack';
import TabNavigator from './TabNavigator';

export const memberRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={{animation: 'fade'}}
    />
  </Stack.Group>
);

export const managerRoutes = <></>;
