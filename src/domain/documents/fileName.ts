/** File systems allow 255 bytes, and a character takes up to four in UTF-8. */
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Vanitone';
/** Characters that a file system refuses, or that mean something in a file URL. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\s/\\:*?"<>|#%]+/gu;

/** Makes a name for a shared file from the user's text. Letters of every script are kept. */
export function createFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(UNSAFE_CHARACTERS, ' '));
  const stem = characters
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
