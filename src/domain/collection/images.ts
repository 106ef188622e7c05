import type { CollectionRecords } from './schema';

export const MAX_IMAGE_SIZE_MB = 2;

const MAX_FILE_NAME_LENGTH = 255;
const DOWNLOADABLE_URL_PATTERN = /^(\/|https?:\/\/)/;

export function listImageUrls({ shades, sinks, edges }: CollectionRecords): string[] {
  const urls = [
    ...shades.map(shade => shade.swatchUrl),
    ...[...sinks, ...edges].flatMap(record => record.imageUrl || []),
  ];
  return [...new Set(urls)];
}

/**
 * Escapes the whole URL, so that it cannot name another directory and two URLs never share a file,
 * even on a file system that ignores case. The prefix rules out the names `.` and `..`.
 */
export function getImageFileName(imageUrl: string): string {
  const escapeCharacter = (character: string): string =>
    `_${character.charCodeAt(0).toString(16)}_`;
  return `image${imageUrl.replace(/[^a-z0-9.-]/g, escapeCharacter)}`;
}

export function isImageUrlValid(imageUrl: string): boolean {
  return (
    DOWNLOADABLE_URL_PATTERN.test(imageUrl) &&
    getImageFileName(imageUrl).length <= MAX_FILE_NAME_LENGTH
  );
}
