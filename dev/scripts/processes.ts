import { spawn, spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

export type Command = [executable: string, ...args: string[]];
/** Variables that a child process receives in addition to those of this process. */
export type Environment = Record<string, string>;

/** Runs `command` to completion, and exits this process with its status when it fails. */
export function runOrExit([executable, ...args]: Command, environment: Environment): void {
  const { status, error } = spawnSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Long-running processes that all stop when one of them exits or this process is interrupted. */
export class ProcessGroup {
  private readonly abortController = new AbortController();

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => this.abortController.abort());
    }
  }

  get isRunning(): boolean {
    return !this.abortController.signal.aborted;
  }

  startProcess(
    [executable, ...args]: Command,
    environment: Environment,
    stdin: 'ignore' | 'inherit' = 'ignore',
  ): void {
    const child = spawn(executable, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: [stdin, 'inherit', 'inherit'],
    });
    this.abortController.signal.addEventListener('abort', () => child.kill());
    child.on('exit', (status) => {
      if (this.isRunning) process.exitCode = status ?? 1;
      this.abortController.abort();
    });
  }
}
