import { promisify } from 'node:util';
import zlib from 'node:zlib';

export const gzip = promisify(zlib.gzip);
export const gunzip = promisify(zlib.gunzip);
