import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/gulrah_dev';
