import { Screen, StackHeader } from '@/components';

export function RevealScreen() {
  return <Screen header={<StackHeader title="Reveal" />} />;
}
