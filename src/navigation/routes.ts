import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OutputRoute } from '../domain/sound/output';
import type { TrackId } from '../domain/track';

export type LibraryStackParams = {
  LibraryHome: undefined;
  Album: { albumId: string };
  Playlist: { playlistId: string };
};

export type SettingsStackParams = {
  SettingsHome: undefined;
  Profile: { outputRoute: OutputRoute };
  Ringtones: undefined;
  About: undefined;
  Licenses: undefined;
};

export type TabParams = {
  Boost: undefined;
  Equalizer: undefined;
  Library: NavigatorScreenParams<LibraryStackParams> | undefined;
  Player: undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Every root screen other than Tabs covers the tab bar. */
export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Queue: undefined;
  Party: undefined;
  TrackPicker: { playlistId: string };
  Trimmer: { trackId: TrackId };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type LibraryScreenProps<Name extends keyof LibraryStackParams> = NativeStackScreenProps<
  LibraryStackParams,
  Name
>;
export type SettingsScreenProps<Name extends keyof SettingsStackParams> = NativeStackScreenProps<
  SettingsStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging gives useNavigation() its route types.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
