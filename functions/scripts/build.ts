import { resolve } from 'node:path';

import { bundleFunctions } from './bundleFunctions';

bundleFunctions(resolve(__dirname, '../index.ts'), resolve(__dirname, '../dist'));
console.log('Built the functions in functions/dist.');
