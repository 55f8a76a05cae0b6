import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { readConfig } from './config';

describe('readConfig', () => {
  it('has no default source URL', () => {
    expect(Object.keys(readConfig({})).filter((name) => name.endsWith('_URL'))).toEqual([]);
  });

  it('treats a blank variable as unset', () => {
    expect(readConfig({ PORT: ' ' }).PORT).toBe(8787);
  });

  it('accepts .env.example with every line enabled', () => {
    const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
    const env = parseEnv(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
    const setNames = Object.keys(env).filter((name) => env[name]);
    expect(Object.keys(readConfig(env))).toEqual(expect.arrayContaining(setNames));
  });

  it.each([
    ['PORT', { PORT: 'eighty' }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/fellglow' }],
    ['WEATHER_URL', { WEATHER_URL: 'weather.example.com' }],
    ['TERRAIN_URL', { TERRAIN_URL: 'https://tiles.example.com/{z}.png' }],
    ['CORS_ORIGINS', { CORS_ORIGINS: 'https://app.example.com/' }],
    ['TRUSTED_PROXY_HOPS', { TRUSTED_PROXY_HOPS: 'true' }],
    ['AI_MODEL', { AI_URL: 'https://ai.example.com/v1' }],
    ['SKY_RASTER_UNIT', { SKY_RASTER_PATH: '/data/sky.tif' }],
  ])('names %s when it is invalid', (name, env) => {
    expect(() => readConfig(env)).toThrow(new RegExp(`^${name}: `));
  });

  it('omits the invalid value from the message', () => {
    expect(() => readConfig({ KP_URL: 'https://user:secret@kp.example.com' })).toThrow(
      /^KP_URL: must not contain a user name or password$/,
    );
  });
});
