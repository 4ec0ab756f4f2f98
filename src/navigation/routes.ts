import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AccessRecord, LogNote, LogRecord, Member, Shift } from '../domain/types';

export type TabRoutes = {
  Home: undefined;
  Records: undefined;
  Chat: undefined;
  More: undefined;
};

/** A record in a route's parameters is the version that was tapped: see `selectLatestVersion`. */
export type StackRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  CreateAccount: { email: string; verifiedCode?: string } | undefined;
  Code: { email: string; registration?: { displayName: string; organizationName: string } };

  Consent: undefined;
  ClientNotice: undefined;
  FacilityPicker: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  NewAccess: { direction: AccessRecord['direction'] };
  OnSite: undefined;
  NoteEditor: undefined;
  Scan: undefined;
  Patrol: undefined;
  ClockOut: undefined;
  PendingSync: undefined;

  RecordDetail: { record: LogRecord };
  Correction: { record: AccessRecord | LogNote | Shift };
  ShiftHistory: undefined;
  ShiftDetail: { shift: Shift };
  HoursStatement: undefined;
  /** Without `orgId`, the selected facility is preselected. */
  Export: { orgId: string } | undefined;

  Checkpoints: undefined;
  AddCheckpoints: undefined;
  CheckpointDetail: { checkpointId: string };
  Facilities: undefined;
  /** Without `facilityId`, it creates a facility. */
  FacilityEditor: { facilityId: string } | undefined;
  Members: undefined;
  MemberEditor: { member: Member };
  InviteMember: undefined;

  Subscription: undefined;
  Account: undefined;
  CreateOrganization: undefined;
  DeleteAccount: undefined;
  Permissions: undefined;
  Appearance: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It only merges declarations.
    interface RootParamList extends StackRoutes {}
  }
}
