import { UserFacingError } from '@/utils/UserFacingError';

/** A refusal that depends on the content, and so comes only while the file is written. */
export class ResolutionError extends UserFacingError {
  constructor(
    cause: string,
    readonly maxDpi: number,
  ) {
    super(`${cause} The largest resolution that fits is ${maxDpi} dpi.`);
  }
}
