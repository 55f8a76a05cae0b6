import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

// The app cannot read .sql files at run time, so they are folded into one JSON module.
const app = new URL('../../apps/mobile/', import.meta.url);
const folder = new URL('src/db/migrations/', app);
const [name] = process.argv.slice(2);
if (!/^\w+$/.test(name ?? '')) throw new Error('Usage: npm run migration -- name_of_the_change');

execSync(`npx drizzle-kit generate --name ${name}`, { cwd: app, stdio: 'inherit' });
const statements = readdirSync(folder)
  .filter((file) => file.endsWith('.sql'))
  .sort()
  .map((file) =>
    readFileSync(new URL(file, folder), 'utf8')
      .split('--> statement-breakpoint')
      .map((statement) => statement.trim()),
  );
writeFileSync(new URL('statements.json', folder), `${JSON.stringify(statements, null, 2)}\n`);
