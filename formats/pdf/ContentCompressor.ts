import { concatBytes } from '@noble/hashes/utils.js';

// The format is zlib (RFC 1950) around one deflate block (RFC 1951) that holds only literals.

const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const ADLER_MODULUS = 65_521;
const ASCII_COUNT = 128;
const END_OF_BLOCK = 256;

/** Paths are nearly all of a content stream. With MAX_CODE_LENGTH, this code is complete. */
const CHARACTERS_BY_CODE_LENGTH = new Map([
  [2, ' '],
  [4, '0123456-l'],
  [5, '789'],
  [7, '\n.mhcqQf'],
  [11, 'rgRGwJjSBTEFMD/[]<>d'],
]);
const MAX_CODE_LENGTH = 12;

function getCodeLength(symbol: number): number {
  if (symbol >= ASCII_COUNT && symbol !== END_OF_BLOCK) return 0;
  for (const [length, characters] of CHARACTERS_BY_CODE_LENGTH) {
    if (characters.includes(String.fromCharCode(symbol))) return length;
  }
  return MAX_CODE_LENGTH;
}

/** Deflate packs a Huffman code from its highest bit, and every other field from its lowest. */
function reverseBits(code: number, bitCount: number): number {
  return parseInt([...code.toString(2).padStart(bitCount, '0')].reverse().join(''), 2);
}

/** Assigns consecutive codes in the order of length, and then of symbol. */
function createCanonicalCodes(lengths: readonly number[]): Uint16Array {
  const codes = new Uint16Array(lengths.length);
  for (let length = 1, code = 0; length <= MAX_CODE_LENGTH; length++, code *= 2) {
    for (const [symbol, symbolLength] of lengths.entries()) {
      if (symbolLength === length) codes[symbol] = reverseBits(code++, length);
    }
  }
  return codes;
}

const CODE_LENGTHS = Array.from({ length: END_OF_BLOCK + 1 }, (_, symbol) => getCodeLength(symbol));
const CODES = createCanonicalCodes(CODE_LENGTHS);

/** Each field is a value and its bit count. */
const BLOCK_HEADER_FIELDS = [
  [1, 1], // BFINAL: the last block
  [2, 2], // BTYPE: its own Huffman codes
  [0, 5], // HLIT: 257 literal codes
  [1, 5], // HDIST: 2 distance codes, which are unused
  [15, 4], // HCLEN: 19 codes for code lengths. The 3 repeat codes are unused, and 0..15 take 4 bits.
  ...[0, 0, 0, ...Array<number>(16).fill(4)].map((length) => [length, 3]),
  ...[...CODE_LENGTHS, 1, 1].map((length) => [reverseBits(length, 4), 4]),
];

/**
 * Compresses ASCII page content for the FlateDecode filter. Coordinates hardly repeat, so a search
 * for matches gains little over this one fixed code, and takes an interpreter many times as long.
 */
export class ContentCompressor {
  private readonly chunks: Uint8Array[] = [ZLIB_HEADER];
  /** Fewer than 8 bits that wait for the rest of their byte. */
  private pending = { bits: 0, bitCount: 0 };
  private adler = { low: 1, high: 0 };

  constructor() {
    this.writeFields(BLOCK_HEADER_FIELDS);
  }

  write(text: string): void {
    const output = new Uint8Array(Math.ceil((text.length * MAX_CODE_LENGTH) / 8));
    let byteCount = 0;
    let { bits, bitCount } = this.pending;
    let { low, high } = this.adler;
    for (let index = 0; index < text.length; index++) {
      const symbol = text.charCodeAt(index);
      if (symbol >= ASCII_COUNT) throw new RangeError(`text must be ASCII, got code ${symbol}`);
      low = (low + symbol) % ADLER_MODULUS;
      high = (high + low) % ADLER_MODULUS;
      bits |= CODES[symbol] << bitCount;
      bitCount += CODE_LENGTHS[symbol];
      for (; bitCount >= 8; bitCount -= 8, bits >>= 8) output[byteCount++] = bits;
    }
    this.chunks.push(output.slice(0, byteCount));
    this.pending = { bits, bitCount };
    this.adler = { low, high };
  }

  /** Returns the whole stream. Call once. */
  finish(): Uint8Array {
    // The 7 zero bits complete the last byte.
    this.writeFields([
      [CODES[END_OF_BLOCK], CODE_LENGTHS[END_OF_BLOCK]],
      [0, 7],
    ]);
    const { low, high } = this.adler;
    return concatBytes(...this.chunks, Uint8Array.of(high >> 8, high, low >> 8, low));
  }

  private writeFields(fields: readonly number[][]): void {
    const output: number[] = [];
    let { bits, bitCount } = this.pending;
    for (const [value, valueBitCount] of fields) {
      bits |= value << bitCount;
      bitCount += valueBitCount;
      for (; bitCount >= 8; bitCount -= 8, bits >>= 8) output.push(bits);
    }
    this.chunks.push(Uint8Array.from(output));
    this.pending = { bits, bitCount };
  }
}
