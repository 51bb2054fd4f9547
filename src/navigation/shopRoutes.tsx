import AssignScreen from '../screens/assign/AssignScreen';
import AdjustCreditScreen from '../screens/desk/AdjustCreditScreen';
import HistoryScreen from '../screens/desk/HistoryScreen';
import StaffClockInScreen from '../screens/desk/StaffClockInScreen';
import TurnRulesScreen from '../screens/desk/TurnRulesScreen';
import TurnSheetScreen from '../screens/desk/TurnSheetScreen';
import WaitingCustomerScreen from '../screens/desk/WaitingCustomerScreen';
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
    <Stack.Screen name="TurnSheet" component={TurnSheetScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
  </Stack.Group>
);

export const managerRoutes = (
  <Stack.Group>
    <Stack.Screen name="Assign" component={AssignScreen} />
    <Stack.Screen name="WaitingCustomer" component={WaitingCustomerScreen} />
    <Stack.Screen name="StaffClockIn" component={StaffClockInScreen} />
    <Stack.Screen name="AdjustCredit" component={AdjustCreditScreen} />
    <Stack.Screen name="TurnRules" component={TurnRulesScreen} />
    <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
    <Stack.Screen name="StaffTimesheet" component={StaffTimesheetScreen} />
    <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
    {manageTabRoutes}
  </Stack.Group>
);
