/** Starts the dev server, Metro for a phone, and the browser preview. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import { DATABASE_URL, PYTHON_PATH, SERVER_DIRECTORY } from './environment';
import { isPortOpen, waitForPort } from './network';

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_POSTGRESQL_PORT = 5432;

const host = process.env.DEV_HOST || LOOPBACK_HOST;
const ports = {
  API_PORT: Number(process.env.API_PORT || 8000),
  METRO_PORT: Number(process.env.METRO_PORT || 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8082),
};
const apiUrl = `http://${host}:${ports.API_PORT}`;

/** Returns one line that names the first missing prerequisite, or null. */
async function findSetupProblem(): Promise<string | null> {
  if (spawnSync(PYTHON_PATH, ['-c', 'import gulrah, uvicorn']).status !== 0) {
    return "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server";
  }
  if (!URL.canParse(DATABASE_URL)) {
    return 'DATABASE_URL must have the form postgresql://user:password@host:port/database.';
  }
  const { hostname, port } = new URL(DATABASE_URL);
  const databasePort = Number(port || DEFAULT_POSTGRESQL_PORT);
  if (hostname && !(await isPortOpen(hostname, databasePort))) {
    return `PostgreSQL is not reachable at ${hostname}:${databasePort}. Start it, or set DATABASE_URL.`;
  }
  for (const [name, value] of Object.entries(ports)) {
    if (await isPortOpen(host, value)) {
      return `Port ${value} is in use. Stop the program that uses it, or set ${name}.`;
    }
  }
  return null;
}

async function printAddressesWhenReady(signal: AbortSignal): Promise<void> {
  await Promise.all(Object.values(ports).map((port) => waitForPort(host, port, signal)));
  console.log(`
Gulrah is running. Ctrl+C stops it.

  App preview   http://${host}:${ports.PREVIEW_PORT}
  Dev inbox     ${apiUrl}/dev/inbox (sign-in codes, pushes, authority records)
  API           ${apiUrl}
  Metro         http://${host}:${ports.METRO_PORT} (for a phone: docs/phone-build.md)
`);
}

async function runServers(): Promise<void> {
  const expoStart = `expo start --host ${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`;
  const expoEnvironment = {
    API_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    BROWSER: 'none',
    // Expo listens on "localhost", which some systems resolve to ::1 first.
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  };
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${PYTHON_PATH}" -u -m dev --host ${host} --port ${ports.API_PORT}`,
        cwd: SERVER_DIRECTORY,
        env: { DATABASE_URL },
      },
      {
        name: 'metro',
        command: `${expoStart} --port ${ports.METRO_PORT}`,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        command: `${expoStart} dev/preview --web --port ${ports.PREVIEW_PORT}`,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'], padPrefix: true },
  );
  const exit = new AbortController();
  await Promise.all([result.finally(() => exit.abort()), printAddressesWhenReady(exit.signal)]);
}

async function main(): Promise<void> {
  const problem = await findSetupProblem();
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
  // The process that failed has already printed its error.
  await runServers().catch(() => (process.exitCode = 1));
}

void main();
