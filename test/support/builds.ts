import {exec} from 'node:child_process';
import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** `CLIENT_FOLDER` names a client that is already built, which saves building it for each run. */
export const clientFolder = resolve(
  ROOT,
  process.env.CLIENT_FOLDER ?? 'app/dist',
);

async function build(workspace: string): Promise<void> {
  await promisify(exec)(`npm run build -w ${workspace}`, {
    cwd: ROOT,
    env: {...process.env, NODE_ENV: 'production'},
  });
}

export const buildClient = (): Promise<void> => build('app');
export const buildServer = (): Promise<void> => build('server');
