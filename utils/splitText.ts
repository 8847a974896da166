/** Every part but the last has `maxLength` characters. */
export function splitText(text: string, maxLength: number): string[] {
  return Array.from({ length: Math.ceil(text.length / maxLength) }, (_, index) =>
    text.slice(index * maxLength, (index + 1) * maxLength),
  );
}
