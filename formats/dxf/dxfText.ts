const MAX_LAYER_NAME_LENGTH = 200;
/** Layer 0 always exists, and Defpoints is never plotted. */
const RESERVED_LAYER_NAMES = ['0', 'defpoints'];

/** A line break would start a new group code. */
const CONTROL_PATTERN = /[\p{Cc}\u2028\u2029]/gu;

/** Escapes what CAD programs would read as a control sequence, a character code or a field. */
export function escapeText(text: string): string {
  return text
    .replace(CONTROL_PATTERN, ' ')
    .replace(/\^/g, '^ ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%{2,}|%(?=<)/g, (signs) => '%%%'.repeat(signs.length));
}

/** Returns a valid name for each of `names`. CAD programs compare them without case. */
export function createLayerNames(names: readonly string[]): string[] {
  const usedNames = new Set(RESERVED_LAYER_NAMES);
  return names.map((name) => {
    const characters = [...name.replace(CONTROL_PATTERN, ' ').replace(/[<>/\\":;?*|,=`^]/g, '_')];
    const baseName = characters.slice(0, MAX_LAYER_NAME_LENGTH).join('').trim() || 'Layer';
    let layerName = baseName;
    for (let number = 2; usedNames.has(layerName.toLowerCase()); number++) {
      layerName = `${baseName} (${number})`;
    }
    usedNames.add(layerName.toLowerCase());
    return layerName;
  });
}
