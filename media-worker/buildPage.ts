import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const OUTPUT_PATH = join(__dirname, '../assets/generated/mediaWorker.html');

// No source is a network address. 'unsafe-eval' lets every web view compile WebAssembly.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' blob:",
  'connect-src file: blob: data:',
  'img-src blob: data:',
  "form-action 'none'",
].join('; ');

// Without splitting, a module behind `import()` is in the bundle but runs on first use.
const { outputFiles } = buildSync({
  entryPoints: [join(__dirname, 'main.ts')],
  bundle: true,
  minify: true,
  write: false,
  format: 'esm',
  target: ['safari16.4', 'chrome100'],
  loader: { '.wasm': 'binary' },
});

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script type="module">${outputFiles[0].text}</script>
`,
);
