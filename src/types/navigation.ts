import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Membership, WaitlistEntry} from '../api/generatedApi';

export type TabParamList = {
  Board: undefined;
  Clock: undefined;
  Today: undefined;
  Manage: undefined;
  Settings: undefined;
};

type AccountParamList = {
  Loading: undefined;
  SignIn: undefined;
  CreateAccount: {email: string};
  ResetPassword: {email: string};
  NoShop: undefined;
  ShopInactive: undefined;
};

type BoardParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Assign: {membershipId?: string} | undefined;
};

type DeskParamList = {
  TurnSheet: undefined;
  TurnRules: undefined;
  History: undefined;
  WaitingCustomer: {customer?: WaitlistEntry};
  AdjustCredit: {membershipId: string};
  StaffClockIn: undefined;
};

type ManageParamList = {
  /** `timeZone` is the choice that the TimeZone screen returns. */
  ShopSetup: {timeZone: string} | undefined;
  TimeZone: {selectedName: string};
  Services: undefined;
  ServiceEditor: {serviceId: string} | undefined;
  /** Shows the invite code of `invitee`. */
  Staff: {invitee: Membership} | undefined;
  AddStaff: undefined;
  InviteStaff: {member: Membership};
  StaffMember: {membershipId: string};
  StaffName: {member: Membership};
  StaffSkills: {member: Membership};
};

type SettingsParamList = {
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

type TimesheetParamList = {
  Timesheets: undefined;
  StaffTimesheet: {
    membershipId: string;
    displayName: string;
    from: string;
    to: string;
  };
  /** Without `shiftId`, it adds a missed shift that starts on `date`. */
  ShiftEditor:
    | {shiftId: string}
    | {membershipId: string; displayName: string; date: string};
};

export type RootParamList = AccountParamList &
  BoardParamList &
  DeskParamList &
  ManageParamList &
  SettingsParamList &
  TimesheetParamList;

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
