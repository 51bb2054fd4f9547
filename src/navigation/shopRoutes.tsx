import AssignScreen from '../screens/assign/AssignScreen';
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

export const managerRoutes = (
  <Stack.Group>
    <Stack.Screen name="Assign" component={AssignScreen} />
  </Stack.Group>
);
