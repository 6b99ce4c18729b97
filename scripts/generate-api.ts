/** Writes server/openapi.json and the app's API types. With `--check`, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './environment';

const openApiJson = execFileSync(PYTHON_PATH, ['-m', 'dev.export_openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const schemaSource = execFileSync('openapi-typescript', ['--default-non-nullable', 'false'], {
  input: openApiJson,
  encoding: 'utf8',
});
const contentByPath = {
  'server/openapi.json': openApiJson,
  'src/services/api/schema.ts': schemaSource,
};

for (const [filePath, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale. Run: npm run api:generate`);
    process.exitCode = 1;
  }
}
