export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  type: 'reveal' | 'turn';
  roomId: string;
  /** `true` if the user tapped the notification, `false` if it arrived in the foreground. */
  isTapped: boolean;
}

export interface PushService {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. The user can withdraw the permission in the system settings. */
  hasPermission(): Promise<boolean>;
  getToken(): Promise<PushToken>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
