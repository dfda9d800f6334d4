/** At 4 bytes per code point, the name and its extension fit the 255 bytes of a file system. */
const MAX_CODE_POINT_COUNT = 60;
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|\s]+/g;

/** Returns a name that is valid on Android, iOS and Windows for any `title`. */
export function createFileName(title: string, extension: string): string {
  const text = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const baseName = Array.from(text).slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${baseName || 'Gearproof'}.${extension}`;
}
