import { decodeChunk, encodeChunk, MAX_CHUNK_BYTE_COUNT } from '@/core/records/chunkCodec';
import { hashText } from '@/core/records/hashes';
import type { SheetEntry } from '@/core/records/projectSnapshot';
import { CorruptRecordError, NewerVersionError } from '@/core/records/recordText';
import {
  decodeManifest,
  encodeManifest,
  type LayerManifest,
  type SheetManifest,
} from '@/core/records/sheetManifest';
import type { BlobStore } from '@/storage/records/BlobStore';
import type { Layer, Sheet } from '@/types/document';
import type { ElementList, SheetElement } from '@/types/elements';

type Elements = readonly SheetElement[];

interface StoredChunk {
  readonly elements: Elements;
  readonly hashes: readonly string[];
  /** A chunk that is at least half full is not rewritten to append elements. */
  readonly isSealed: boolean;
}

const CONTENT_VERSION_LENGTH = 20;

function createStoredChunk(
  elements: Elements,
  hashes: readonly string[],
  blobs: readonly string[],
): StoredChunk {
  return { elements, hashes, isSealed: blobs[0].length >= MAX_CHUNK_BYTE_COUNT / 2 };
}

/** Converts sheets to and from blobs. Writing a sheet encodes only the chunks that have changed. */
export class SheetStore {
  /** An in-memory chunk is limited by element count, so it may need several stored chunks. */
  private readonly chunksByElements = new WeakMap<Elements, readonly StoredChunk[]>();
  private readonly chunksByFirstElement = new WeakMap<SheetElement, StoredChunk>();
  private readonly manifestsByHash = new Map<string, SheetManifest>();

  constructor(private readonly blobs: BlobStore) {}

  /** For listing references. Manifests are immutable, so each is read once per launch. */
  async readCachedManifest(manifestHash: string): Promise<SheetManifest> {
    const manifest =
      this.manifestsByHash.get(manifestHash) ?? (await this.readManifest(manifestHash));
    this.manifestsByHash.set(manifestHash, manifest);
    return manifest;
  }

  /** A failure of the device's storage still rejects: the manifest's chunks may all be there. */
  async findManifest(manifestHash: string): Promise<SheetManifest | null> {
    try {
      return await this.readCachedManifest(manifestHash);
    } catch (error) {
      if (error instanceof CorruptRecordError || error instanceof NewerVersionError) return null;
      throw error;
    }
  }

  removeBlobs(hashes: readonly string[]): Promise<void> {
    hashes.forEach((hash) => this.manifestsByHash.delete(hash));
    return this.blobs.remove(hashes);
  }

  private async readManifest(manifestHash: string): Promise<SheetManifest> {
    return decodeManifest(await this.blobs.read(manifestHash));
  }

  /** Garbage collection must retain `entry` until this resolves. */
  async read(entry: SheetEntry): Promise<Sheet> {
    const { manifestHash, layerCount, contentVersion, recordings, ...properties } = entry;
    const manifest = await this.readManifest(manifestHash);
    const validStyles = new Set<string>();
    const layers: Layer[] = [];
    for (const { chunks, ...layerProperties } of manifest.layers) {
      // One chunk per native call, so that touches are handled between chunks.
      const elements: Elements[] = [];
      for (const hashes of chunks) elements.push(await this.readChunk(hashes, validStyles));
      layers.push({ ...layerProperties, elements });
    }
    return { ...properties, layers };
  }

  /** Writes the new chunks, then the manifest. The sheet changes once a project lists the entry. */
  async write({ id, name, layers, ...appearance }: Sheet): Promise<SheetEntry> {
    const layerManifests: LayerManifest[] = [];
    for (const { elements, ...layerProperties } of layers) {
      layerManifests.push({ ...layerProperties, chunks: await this.writeElementList(elements) });
    }
    const [manifestHash] = await this.blobs.add([encodeManifest({ layers: layerManifests })]);
    const contentHash = hashText(manifestHash + JSON.stringify(appearance));
    const contentVersion = contentHash.slice(0, CONTENT_VERSION_LENGTH);
    return { id, name, ...appearance, layerCount: layers.length, contentVersion, manifestHash };
  }

  private async readChunk(hashes: readonly string[], validStyles: Set<string>): Promise<Elements> {
    const blobs = await Promise.all(hashes.map((hash) => this.blobs.readRetained(hash)));
    const chunk = createStoredChunk(decodeChunk(blobs, validStyles), hashes, blobs);
    this.chunksByElements.set(chunk.elements, [chunk]);
    this.chunksByFirstElement.set(chunk.elements[0], chunk);
    return chunk.elements;
  }

  /** An unchanged chunk costs two lookups, and no promise. */
  private async writeElementList(elementList: ElementList): Promise<LayerManifest['chunks']> {
    const hashLists: (readonly string[])[] = [];
    for (const elements of elementList) {
      const cachedChunks = this.chunksByElements.get(elements);
      const chunks = cachedChunks?.every(this.isStored)
        ? cachedChunks
        : await this.writeElements(elements);
      for (const { hashes } of chunks) hashLists.push(hashes);
    }
    return hashLists;
  }

  private async writeElements(elements: Elements): Promise<readonly StoredChunk[]> {
    const chunks: StoredChunk[] = [];
    for (let remaining = elements; remaining.length > 0;) {
      const chunk = this.findLeadingChunk(remaining) ?? (await this.writeLeadingChunk(remaining));
      chunks.push(chunk);
      remaining = remaining.slice(chunk.elements.length);
    }
    this.chunksByElements.set(elements, chunks);
    return chunks;
  }

  private findLeadingChunk(elements: Elements): StoredChunk | null {
    const chunk = this.chunksByFirstElement.get(elements[0]);
    if (!chunk || !this.isStored(chunk)) return null;
    const isPrefix = chunk.elements.every((element, index) => element === elements[index]);
    return isPrefix && (chunk.isSealed || chunk.elements.length === elements.length) ? chunk : null;
  }

  private async writeLeadingChunk(elements: Elements): Promise<StoredChunk> {
    const { elementCount, blobs } = encodeChunk(elements);
    const hashes = await this.blobs.add(blobs);
    const chunk = createStoredChunk(elements.slice(0, elementCount), hashes, blobs);
    this.chunksByFirstElement.set(elements[0], chunk);
    return chunk;
  }

  /** Undo can bring back elements whose blobs have been collected since. */
  private readonly isStored = ({ hashes }: StoredChunk): boolean =>
    hashes.every((hash) => this.blobs.isIntact(hash));
}
