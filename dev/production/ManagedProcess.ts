import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';

import type { Command, Environment } from '@dev/scripts/processes';

const runningGroupIds = new Set<number>();

function killGroup(groupId: number): void {
  process.kill(-groupId, 'SIGKILL');
}

// A detached process receives no signal from the terminal, and would outlive this one.
process.on('exit', () => runningGroupIds.forEach(killGroup));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));

/** A long-running process that can be killed, together with its children, and started again. */
export class ManagedProcess {
  private child: ChildProcess | undefined;

  constructor(
    private readonly command: Command,
    private readonly environment: Environment,
    readonly logPath: string,
  ) {}

  get processId(): number {
    if (this.child?.pid === undefined) throw new Error(`process is not running: ${this.logPath}`);
    return this.child.pid;
  }

  /** Does nothing while the process is running. */
  async start(): Promise<void> {
    if (this.child) return;
    const [executable, ...args] = this.command;
    await mkdir(path.dirname(this.logPath), { recursive: true });
    const log = await open(this.logPath, 'a');
    this.child = spawn(executable, args, {
      env: { ...process.env, ...this.environment },
      stdio: ['ignore', log.fd, log.fd],
      detached: true,
    });

    const groupId = this.processId;
    runningGroupIds.add(groupId);
    this.child.on('exit', () => {
      runningGroupIds.delete(groupId);
      this.child = undefined;
    });
    await log.close();
  }

  async kill(): Promise<void> {
    if (!this.child) return;
    killGroup(this.processId);
    await once(this.child, 'exit');
  }
}
