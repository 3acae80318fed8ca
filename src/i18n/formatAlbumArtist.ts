import { formatArtist } from './format';
import { i18n } from './i18n';
import type { Album } from '../domain/library/album';

export function formatAlbumArtist(album: Album): string {
  const isCompilation = album.artist === null && album.hasMultipleArtists;
  return isCompilation ? i18n.t('library.album.variousArtists') : formatArtist(album);
}
