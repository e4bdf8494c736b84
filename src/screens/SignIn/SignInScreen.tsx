import { Screen, StackHeader } from '@/components';

export function SignInScreen() {
  return <Screen header={<StackHeader title="SignIn" />} />;
}
