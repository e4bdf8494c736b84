import { Screen, TabHeader } from '@/components';

export function MyStoriesScreen() {
  return <Screen header={<TabHeader title="MyStories" />} />;
}
