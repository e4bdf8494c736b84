import { Screen, TabHeader } from '@/components';

export function WriteScreen() {
  return <Screen header={<TabHeader title="Write" />} />;
}
