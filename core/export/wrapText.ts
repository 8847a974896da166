type FitsLine = (text: string) => boolean;

/** Splits after the last word that fits, or inside a word that is longer than a line. */
function splitLine(text: string, fitsLine: FitsLine): [line: string, rest: string] {
  if (fitsLine(text)) return [text, ''];
  let line = '';
  for (const character of text) {
    if (line !== '' && !fitsLine(line + character)) break;
    line += character;
  }
  const spaceIndex = text.lastIndexOf(' ', line.length);
  const [nextWord] = text.slice(spaceIndex + 1).split(' ', 1);
  // A word that must be split anyway fills the rest of a line that is under half full.
  const isWordBreak = spaceIndex > line.length / 2 || (spaceIndex > 0 && fitsLine(nextWord));
  const endIndex = isWordBreak ? spaceIndex : line.length;
  return [text.slice(0, endIndex), text.slice(endIndex).trimStart()];
}

/** Returns at most `maxLineCount` lines. The last ends in an ellipsis when text is left over. */
export function wrapText(text: string, maxLineCount: number, fitsLine: FitsLine): string[] {
  const [line, rest] = splitLine(text, fitsLine);
  if (rest === '') return [line];
  if (maxLineCount > 1) return [line, ...wrapText(rest, maxLineCount - 1, fitsLine)];
  return [`${splitLine(text, (candidate) => fitsLine(`${candidate}…`))[0]}…`];
}
