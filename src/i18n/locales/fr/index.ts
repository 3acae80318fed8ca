import boost from './boost.json';
import common from './common.json';
import equalizer from './equalizer.json';
import library from './library.json';
import lyrics from './lyrics.json';
import onboarding from './onboarding.json';
import party from './party.json';
import player from './player.json';
import playlists from './playlists.json';
import ringtone from './ringtone.json';
import settings from './settings.json';

export const fr = {
  boost,
  common,
  equalizer,
  library,
  lyrics,
  onboarding,
  party,
  player,
  playlists,
  ringtone,
  settings,
};
