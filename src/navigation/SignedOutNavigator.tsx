import { CodeScreen } from '../screens/auth/CodeScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { Stack, StackFrame } from './StackFrame';

export function SignedOutNavigator() {
  return (
    <StackFrame initialRouteName="Welcome">
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackFrame>
  );
}
