/** File systems allow 255 bytes, which must also hold an index and an extension. */
const MAX_STEM_BYTE_COUNT = 200;

const FORBIDDEN_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** A name that is valid on iOS, Android and Windows, and in a file URI. Accents and emoji stay. */
export function createFileName(title: string, extension: string): string {
  const cleaned = title.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '-').replace(/\s+/g, ' ');
  const stem = truncateToByteCount(cleaned, MAX_STEM_BYTE_COUNT)
    .replace(/^[\s.-]+|[\s.-]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || 'Drawing'}.${extension}`;
}
