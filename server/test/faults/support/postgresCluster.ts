import { execFileSync } from 'node:child_process';
import { chownSync } from 'node:fs';
import path from 'node:path';
import { afterAll } from 'vitest';
import { findFreePort } from '../../processes/childProcess.js';
import { createTemporaryDirectory } from '../../support/temporaryDirectory.js';

const runCommand = (command: string, ...commandArguments: string[]) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function getProcessOwner() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(runCommand('id', '-u', 'postgres')),
    gid: Number(runCommand('id', '-g', 'postgres')),
  };
}

/** Starts a scratch cluster for one test file. `pg_config` must be on the PATH. */
export async function setUpPostgresCluster() {
  const binaryDirectory = runCommand('pg_config', '--bindir');
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  const owner = getProcessOwner();
  if (owner) chownSync(directory, owner.uid, owner.gid);

  const runTool = (name: string, ...toolArguments: string[]) =>
    execFileSync(path.join(binaryDirectory, name), ['--pgdata=data', ...toolArguments], {
      ...owner,
      cwd: directory,
    });
  const serverOptions = `-p ${port} -k ${directory} -h 127.0.0.1`;
  const start = () => runTool('pg_ctl', 'start', '--log=server.log', `--options=${serverOptions}`);
  /** Stops without a checkpoint, as a crash does. */
  const crash = () => runTool('pg_ctl', 'stop', '--mode=immediate');

  runTool('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  start();
  afterAll(() => void crash());
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash };
}
