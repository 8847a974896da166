import type { ObjectSchema } from 'joi';

/** One kind of account-wide record. Every record also has an id, a name and times. */
export interface RecordDefinition<Properties> {
  readonly maxNameLength: number;
  /** The kind's own keys. Each is required unless it is marked optional. */
  readonly schema: ObjectSchema<Properties>;
}
