import { EditBusinessScreen } from '../screens/settings/accountActions/EditBusinessScreen';
import { HandOverScreen } from '../screens/settings/accountActions/HandOverScreen';
import { BusinessAccountScreen } from '../screens/business/BusinessAccountScreen';
import { CreateBusinessAccountScreen } from '../screens/business/CreateBusinessAccountScreen';
import { HouseholdScreen } from '../screens/business/HouseholdScreen';
import { AddPrivateAccountScreen } from '../screens/settings/AddPrivateAccountScreen';
import { AddressVerificationScreen } from '../screens/settings/AddressVerificationScreen';
import { ChangeAddressScreen } from '../screens/settings/ChangeAddressScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { PostboxAddressScreen } from '../screens/settings/postboxAddress/PostboxAddressScreen';
import { ChangeEmailScreen } from '../screens/settings/profile/ChangeEmailScreen';
import { ChangeNameScreen } from '../screens/settings/profile/ChangeNameScreen';
import { ConfirmEmailScreen } from '../screens/settings/profile/ConfirmEmailScreen';
import { SecurityScreen } from '../screens/settings/security/SecurityScreen';
import type { PostalAddress } from '../api/addressVerification';
import type { Challenge } from '../api/auth';
import { Stack } from './stack';

export type AccountParamList = {
  /** For a shared postbox, the user stays in the active account. */
  AddPrivateAccount: { isForSharedPostbox: true } | undefined;
  AddressVerification: undefined;
  ChangeAddress: { address: PostalAddress };
  CreateBusinessAccount: undefined;
  BusinessAccount: undefined;
  Household: undefined;
  EditBusiness: undefined;
  HandOverAccount: undefined;
  ChangeName: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: { email: string; challenge: Challenge };
  ChangePassword: undefined;
  Notifications: undefined;
  PostboxAddress: undefined;
  Security: undefined;
};

/** These screens need no active account, so the Account Picker can open them too. */
export const userScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AddPrivateAccount"
      component={AddPrivateAccountScreen}
    />
    <Stack.Screen
      name="AddressVerification"
      component={AddressVerificationScreen}
    />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen
      name="CreateBusinessAccount"
      component={CreateBusinessAccountScreen}
    />
    <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Security" component={SecurityScreen} />
  </Stack.Group>
);

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="BusinessAccount" component={BusinessAccountScreen} />
    <Stack.Screen name="Household" component={HouseholdScreen} />
    <Stack.Screen name="EditBusiness" component={EditBusinessScreen} />
    <Stack.Screen name="HandOverAccount" component={HandOverScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="PostboxAddress" component={PostboxAddressScreen} />
  </Stack.Group>
);
