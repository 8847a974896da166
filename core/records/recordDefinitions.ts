import { folderRecord } from './folderRecord';

/** Every kind of account-wide record. The app and the server both validate with these. */
export const RECORD_DEFINITIONS = {
  folder: folderRecord,
};
