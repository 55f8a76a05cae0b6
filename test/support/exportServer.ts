import { createWebAppRouter } from '@fellglow/server/routes/webApp';
import express from 'express';
import { join } from 'node:path';
import { createDevServer } from '../../dev/server/createDevServer';
import { expoExport } from '../../tools/build/expoExport';

const DEV_DIRECTORY = join(__dirname, '../../dev');
const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'dist');

/** Exports the dev entry point for the browser, and serves it and the sample-data API on `port`. */
export function startExportServer(port: number) {
  expoExport(DEV_DIRECTORY, ['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  return express()
    .use(createWebAppRouter(OUTPUT_DIRECTORY), createDevServer())
    .listen(port, '127.0.0.1');
}
