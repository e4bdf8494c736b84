import { Screen, StackHeader } from '@/components';

export function CreditHistoryScreen() {
  return <Screen header={<StackHeader title="CreditHistory" />} />;
}
