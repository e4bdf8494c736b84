import { Screen, StackHeader } from '@/components';

export function TurnScreen() {
  return <Screen header={<StackHeader title="Turn" />} />;
}
