import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LegalDocumentId = 'terms' | 'privacy' | 'rules' | 'credits';

export type ProFeature = 'remix' | 'illustration' | 'video' | 'autoDj' | 'backgroundPlay';

export type TabParamList = {
  Write: undefined;
  Radio: undefined;
  MyStories: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `roomId`, the server picks a random open room. */
  Turn: { roomId?: string };
  /** `previousRoomId` invites that room's writers: "Play again with this group". */
  CreateRoom: { previousRoomId?: string } | undefined;
  JoinRoom: { code?: string } | undefined;
  Progress: { roomId: string; isInviteOpen?: boolean };
  Reveal: { roomId: string };
  Player: undefined;
  Favorites: undefined;
  /** `feature` is the action that the user tapped. */
  Paywall: { feature?: ProFeature } | undefined;
  SignIn: undefined;
  CreditHistory: undefined;
  BlockedWriters: undefined;
  Legal: { document: LegalDocumentId };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by interface merging.
    interface RootParamList extends RootStackParamList {}
  }
}
