import AddStaffScreen from '../screens/manager/AddStaffScreen';
import InviteStaffScreen from '../screens/manager/InviteStaffScreen';
import ServiceEditorScreen from '../screens/manager/ServiceEditorScreen';
import ServicesScreen from '../screens/manager/ServicesScreen';
import ShopSetupScreen from '../screens/manager/ShopSetupScreen';
import StaffMemberScreen from '../screens/manager/StaffMemberScreen';
import StaffNameScreen from '../screens/manager/StaffNameScreen';
import StaffScreen from '../screens/manager/StaffScreen';
import StaffSkillsScreen from '../screens/manager/StaffSkillsScreen';
import TimeZoneScreen from '../screens/manager/TimeZoneScreen';
import {Stack} from './stack';

/** A user with no shop has these screens too. */
export const shopSetupRoutes = (
  <>
    <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
  </>
);

export const manageTabRoutes = (
  <>
    {shopSetupRoutes}
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="ServiceEditor" component={ServiceEditorScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="AddStaff" component={AddStaffScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Screen name="StaffName" component={StaffNameScreen} />
    <Stack.Screen name="StaffSkills" component={StaffSkillsScreen} />
  </>
);
