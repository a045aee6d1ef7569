import type { Challenge, ChallengePurpose } from '../api/auth';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { Stack } from './stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  Register: undefined;
  SignInCode: {
    purpose: ChallengePurpose;
    email: string;
    challenge: Challenge;
  };
  PasswordReset: { email: string };
  NewPassword: { email: string; challenge: Challenge };
  AccountPicker: undefined;
  InvitationJoin: { token: string };
};

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  </Stack.Group>
);
