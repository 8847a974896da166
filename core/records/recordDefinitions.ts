import { folderRecord } from './folderRecord';
import { paletteRecord } from './paletteRecord';
import { stencilRecord } from './stencilRecord';
import { templateRecord } from './templateRecord';

/** Every kind of account-wide record. The app and the server both validate with these. */
export const RECORD_DEFINITIONS = {
  folder: folderRecord,
  palette: paletteRecord,
  stencil: stencilRecord,
  template: templateRecord,
};
