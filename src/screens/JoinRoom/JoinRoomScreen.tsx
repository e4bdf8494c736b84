import { Screen, StackHeader } from '@/components';

export function JoinRoomScreen() {
  return <Screen header={<StackHeader title="JoinRoom" />} />;
}
