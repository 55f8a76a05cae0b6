import { createWebAppRouter } from '@fellglow/server/routes/webApp';
import express from 'express';
import { join } from 'node:path';
import { createDevServer } from '../../dev/server/createDevServer';
import { expoExport } from '../../tools/build/expoExport';

// Exports the dev entry point for the browser, and serves it with the sample-data API on one port.
const port = Number(process.argv[2]);
const devDirectory = join(__dirname, '../../dev');
const outputDirectory = join(devDirectory, 'dist');

expoExport(devDirectory, ['--platform', 'web', '--output-dir', outputDirectory]);
express().use(createWebAppRouter(outputDirectory), createDevServer()).listen(port, '127.0.0.1');
