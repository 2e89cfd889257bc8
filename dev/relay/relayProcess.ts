import {type ChildProcess, fork} from 'node:child_process';
import path from 'node:path';

import {scripts} from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** The options that `npm run relay` passes to Node. */
const NODE_ARGUMENTS = scripts.relay.split(' ').filter(word => word.startsWith('--'));
const LISTENING_PATTERN = /Listening on (\S+)\s/;

export interface RelayProcess {
  url: string;
  child: ChildProcess;
  /** Returns all that the process has written to stdout and stderr. */
  getLog: () => string;
  /** Sends `signal` and resolves to the exit code, which is null when the signal ended the process. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs relay/main.ts on loopback, on a free port unless `settings` names one. `preloadPaths` are imported first.
 * Resolves when the relay listens, and rejects with its log when it exits before that.
 */
export function startRelayProcess(
  settings: Record<string, string>,
  preloadPaths: readonly string[] = [],
): Promise<RelayProcess> {
  const child = fork('relay/main.ts', {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...settings},
    execArgv: [...NODE_ARGUMENTS, ...preloadPaths.map(preloadPath => `--import=${preloadPath}`)],
    silent: true,
  });
  const exitCode = new Promise<number | null>(resolve => child.once('close', resolve));
  let log = '';

  function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function appendToLog(chunk: Buffer): void {
      log += chunk.toString();
      const url = LISTENING_PATTERN.exec(log)?.[1];
      if (url) {
        resolve({url, child, getLog: () => log, stop});
      }
    }
    child.stdout?.on('data', appendToLog);
    child.stderr?.on('data', appendToLog);
    void exitCode.then(code => reject(new Error(`The relay exited with code ${String(code)}:\n${log}`)));
  });
}
