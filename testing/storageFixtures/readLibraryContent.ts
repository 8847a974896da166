import { ACCOUNT_RECORD_KINDS } from '@/core/records/accountRecord';
import { getAssetIds } from '@/core/records/references';
import type { Library } from '@/storage/projects/Library';

/** Drops chunk boundaries, and writes stroke points as arrays. */
function toPlainJson(value: unknown) {
  const replaceValue = (key, child) => {
    if (child instanceof Float32Array) return [...child];
    return key === 'elements' ? child.flat() : child;
  };
  return JSON.parse(JSON.stringify(value, replaceValue));
}

async function readSheet(library: Library, projectId: string, { id, recordings = [] }) {
  return {
    ...(await library.loadSheet(projectId, id)),
    recordings: await Promise.all(
      recordings.map((recording) => library.loadRecording(projectId, id, recording.id)),
    ),
  };
}

/**
 * Loads every project, sheet, recording, account-wide record and asset, keyed by name or id. Omits
 * `updatedAt`, which the server converts to its own clock.
 */
export async function readLibraryContent(library: Library) {
  const { projects, sheets } = library.store.getState();
  const content = { project: {}, assets: {} };
  for (const { updatedAt, ...project } of Object.values(projects)) {
    const loading = sheets[project.id].map((summary) => readSheet(library, project.id, summary));
    content.project[project.name] = { ...project, sheets: await Promise.all(loading) };
  }
  for (const kind of ACCOUNT_RECORD_KINDS) {
    for (const { sheets: entries, updatedAt, ...record } of library.recordStore.getState()[kind]) {
      const sheet = entries.length > 0 ? await library.loadRecordContent(kind, record.id) : null;
      content[kind] = { ...content[kind], [record.name]: { ...record, sheet } };
    }
  }
  const plainContent = toPlainJson(content);
  for (const assetId of getAssetIds(plainContent)) {
    const bytes = await library.context.options.files.read(library.getAssetPath(assetId));
    plainContent.assets[assetId] = Buffer.from(bytes).toString('base64');
  }
  return plainContent;
}
