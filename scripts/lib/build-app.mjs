import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { ROOT, run } from './run.mjs';

const APP = path.join(ROOT, 'apps/mobile');
const DIST = path.join(APP, 'dist');
const BROTLI_QUALITY = Number(process.env.BROTLI_QUALITY ?? zlib.constants.BROTLI_MAX_QUALITY);

/** Compressed once here, so that the server only sends bytes. Browsers take brotli over HTTPS and localhost alone. */
async function compress(file) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(
    `${file}.gz`,
    await promisify(zlib.gzip)(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }),
  );
}

export async function exportWebApp(env) {
  await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', DIST], { cwd: APP, env });
  const files = await readdir(DIST, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|css|html|ttf)$/.test(file)).map((file) => compress(path.join(DIST, file))),
  );
}
