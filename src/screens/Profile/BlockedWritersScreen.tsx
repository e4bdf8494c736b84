import { Screen, StackHeader } from '@/components';

export function BlockedWritersScreen() {
  return <Screen header={<StackHeader title="BlockedWriters" />} />;
}
