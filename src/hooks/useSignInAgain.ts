import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from './useStore';

/** Returns the function that opens Sign in with the user's address, after the token has expired. */
export function useSignInAgain() {
  const navigation = useNavigation();
  const email = useAppSelector((state) => state.account.email);
  return () => navigation.navigate('SignIn', { email });
}
