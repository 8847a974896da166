import { MAX_NAME_LENGTHS, truncateToLength } from '@/core/document/names';
import type { BaseRecord } from '@/core/records/accountRecord';
import { RECORD_DEFINITIONS } from '@/core/records/recordDefinitions';
import type { RecordKind } from '@/core/records/recordKinds';

const SUFFIX = ' (conflict)';

/** The copy shares the blobs and assets of `value`. */
export function createConflictCopy(kind: RecordKind, value: BaseRecord, id: string): BaseRecord {
  const maxLength =
    kind === 'project' ? MAX_NAME_LENGTHS.project : RECORD_DEFINITIONS[kind].maxNameLength;
  const baseName = value.name.endsWith(SUFFIX) ? value.name.slice(0, -SUFFIX.length) : value.name;
  return { ...value, id, name: truncateToLength(baseName, maxLength, SUFFIX) };
}
