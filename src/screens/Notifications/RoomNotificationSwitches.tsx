export function RoomNotificationSwitches(_props: { roomId: string }) {
  return null;
}
