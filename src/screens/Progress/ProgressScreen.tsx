import { Screen, StackHeader } from '@/components';

export function ProgressScreen() {
  return <Screen header={<StackHeader title="Progress" />} />;
}
