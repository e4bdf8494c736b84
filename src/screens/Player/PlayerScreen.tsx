import { Screen, StackHeader } from '@/components';

export function PlayerScreen() {
  return <Screen header={<StackHeader title="Player" />} />;
}
