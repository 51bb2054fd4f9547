import AssignScreen from '../screens/assign/AssignScreen';
import ShiftEditorScreen from '../screens/timesheets/ShiftEditorScreen';
import StaffTimesheetScreen from '../screens/timesheets/StaffTimesheetScreen';
import TimesheetsScreen from '../screens/timesheets/TimesheetsScreen';
import {manageTabRoutes} from './manageRoutes';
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
    <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
    <Stack.Screen name="StaffTimesheet" component={StaffTimesheetScreen} />
    <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
    {manageTabRoutes}
  </Stack.Group>
);
