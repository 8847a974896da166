import { copyCanvasKit } from './copyCanvasKit';
import { DEV_DIRECTORY, runExpo } from './expoCli';

copyCanvasKit();
// Skipping minification shortens the build and keeps stack traces readable.
runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
console.log('Built the browser preview in dev/dist.');
