import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

import { DEV_DIRECTORY } from './expoCli';

const port = Number(process.argv[2]);
const serveFiles = sirv(join(DEV_DIRECTORY, 'dist'), { dev: true, etag: true });
createServer(serveFiles).listen(port, '127.0.0.1');
