import { useAppSelector } from '../hooks/useStore';
import { NewAccessScreen } from '../screens/access/NewAccessScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CreateOrganizationScreen } from '../screens/account/CreateOrganizationScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ClientNoticeScreen } from '../screens/auth/ClientNoticeScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AddCheckpointsScreen } from '../screens/checkpoints/AddCheckpointsScreen';
import { CheckpointDetailScreen } from '../screens/checkpoints/CheckpointDetailScreen';
import { CheckpointsScreen } from '../screens/checkpoints/CheckpointsScreen';
import { CorrectionScreen } from '../screens/corrections/CorrectionScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FacilitiesScreen } from '../screens/facilities/FacilitiesScreen';
import { FacilityEditorScreen } from '../screens/facilities/FacilityEditorScreen';
import { FacilityPickerScreen } from '../screens/facilities/FacilityPickerScreen';
import { AppearanceScreen } from '../screens/more/AppearanceScreen';
import { PermissionsScreen } from '../screens/more/PermissionsScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { OnSiteScreen } from '../screens/onSite/OnSiteScreen';
import { PatrolScreen } from '../screens/patrol/PatrolScreen';
import { ScanScreen } from '../screens/patrol/ScanScreen';
import { RecordDetailScreen } from '../screens/records/RecordDetailScreen';
import { ClockOutScreen } from '../screens/shifts/ClockOutScreen';
import { HoursStatementScreen } from '../screens/shifts/HoursStatementScreen';
import { ShiftDetailScreen } from '../screens/shifts/ShiftDetailScreen';
import { ShiftHistoryScreen } from '../screens/shifts/ShiftHistoryScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { PendingSyncScreen } from '../screens/sync/PendingSyncScreen';
import { InviteMemberScreen } from '../screens/team/InviteMemberScreen';
import { MemberEditorScreen } from '../screens/team/MemberEditorScreen';
import { MembersScreen } from '../screens/team/MembersScreen';
import { selectFacility, selectIsClientOnly } from '../store/selectors/account';
import type { RootState } from '../store/store';
import type { StackRoutes } from './routes';
import { Stack, StackFrame } from './StackFrame';
import { TabNavigator } from './TabNavigator';

function selectFirstRouteName(state: RootState): keyof StackRoutes {
  if (selectIsClientOnly(state)) {
    return 'ClientNotice';
  }
  if (state.account.consentAcceptedAt === null) {
    return 'Consent';
  }
  return selectFacility(state) ? 'Tabs' : 'FacilityPicker';
}

/** The stack restarts whenever its first screen or the selected facility changes. */
export function SignedInNavigator() {
  const firstRouteName = useAppSelector(selectFirstRouteName);
  const facilityId = useAppSelector((state) => selectFacility(state)?.id);
  return (
    <StackFrame key={`${firstRouteName}/${facilityId}`} initialRouteName={firstRouteName}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="ClientNotice" component={ClientNoticeScreen} />
      <Stack.Screen name="FacilityPicker" component={FacilityPickerScreen} />
      <Stack.Screen name="NewAccess" component={NewAccessScreen} />
      <Stack.Screen name="OnSite" component={OnSiteScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Patrol" component={PatrolScreen} />
      <Stack.Screen name="ClockOut" component={ClockOutScreen} />
      <Stack.Screen name="PendingSync" component={PendingSyncScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="Correction" component={CorrectionScreen} />
      <Stack.Screen name="ShiftHistory" component={ShiftHistoryScreen} />
      <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
      <Stack.Screen name="HoursStatement" component={HoursStatementScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Checkpoints" component={CheckpointsScreen} />
      <Stack.Screen name="AddCheckpoints" component={AddCheckpointsScreen} />
      <Stack.Screen name="CheckpointDetail" component={CheckpointDetailScreen} />
      <Stack.Screen name="Facilities" component={FacilitiesScreen} />
      <Stack.Screen name="FacilityEditor" component={FacilityEditorScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      {/* For signing in again after the token has expired. */}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackFrame>
  );
}
