import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `email` is what the user has typed on the Sign in screen. */
export type AuthParamList = {
  SignIn: undefined;
  Register: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  StoredAccounts: undefined;
};

export type AuthScreenProps<Route extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Route
>;
