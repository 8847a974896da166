import type { SheetManifest } from './sheetManifest';

export interface References {
  /** Manifests included. */
  readonly blobHashes: Set<string>;
  readonly assetIds: Set<string>;
}

/** Resolves to null for a manifest that is not available. Its hash is still listed. */
export type ReadManifest = (hash: string) => Promise<SheetManifest | null>;

const REFERENCE_KEY_PATTERNS = {
  manifest: /manifestHash(es)?$/i,
  blob: /(chunks|blobHash(es)?)$/i,
  asset: /assetIds?$/i,
};

type ReferenceType = keyof typeof REFERENCE_KEY_PATTERNS;

/** Finds references by the name of their key at any depth, so a new property needs no code here. */
function findHashes(value: unknown, type: ReferenceType, key = ''): string[] {
  if (typeof value === 'string') return REFERENCE_KEY_PATTERNS[type].test(key) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => findHashes(item, type, key));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([childKey, child]) => findHashes(child, type, childKey));
}

/** Returns the assets that `value` names itself, without reading its manifests. */
export function getAssetIds(value: unknown): string[] {
  return findHashes(value, 'asset');
}

export function listManifestHashes(value: unknown): Set<string> {
  return new Set(findHashes(value, 'manifest'));
}

/**
 * Lists every blob and asset that `value`, a record or any part of one, needs. Garbage collection
 * keeps exactly these and sync transfers exactly these, on the device and on the server.
 */
export async function listReferences(
  value: unknown,
  readManifest: ReadManifest,
): Promise<References> {
  const references: References = { blobHashes: new Set(), assetIds: new Set() };

  async function addReferences(source: unknown): Promise<void> {
    getAssetIds(source).forEach((assetId) => references.assetIds.add(assetId));
    findHashes(source, 'blob').forEach((hash) => references.blobHashes.add(hash));
    for (const hash of listManifestHashes(source)) {
      references.blobHashes.add(hash);
      await addReferences(await readManifest(hash));
    }
  }

  await addReferences(value);
  return references;
}
