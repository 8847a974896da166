import { bstr as computeCrc32 } from 'crc-32';

import { splitText } from '@/utils/splitText';

const BLOCK_LENGTH = 512;

/** Returns a CRC-32 function that skips the leading blocks which equal those of its previous text. */
export function createIncrementalCrc32(): (text: string) => number {
  let previousBlocks: string[] = [];
  /** At each index, the CRC-32 of the blocks before it. */
  const crcs = [0];

  return (text) => {
    const blocks = splitText(text, BLOCK_LENGTH);
    let index = 0;
    while (index < blocks.length && blocks[index] === previousBlocks[index]) index++;
    for (; index < blocks.length; index++)
      crcs[index + 1] = computeCrc32(blocks[index], crcs[index]);
    previousBlocks = blocks;
    return crcs[blocks.length];
  };
}
