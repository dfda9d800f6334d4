import { spawn } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './paths';
import { pollUntilDefined } from './pollUntilDefined';

const STARTUP_TIMEOUT_MS = 120_000;
const LOG_TAIL_LINE_COUNT = 30;

interface Command {
  /** Names the process in errors, and its log file. */
  name: string;
  file: string;
  args: string[];
  env?: Record<string, string>;
}

interface ProcessExit {
  isSuccess: boolean;
  /** The exit status and the last lines of the log. */
  report: string;
}

/** Runs child processes with one log file each, and stops them together. */
export class ProcessGroup {
  private readonly abortController = new AbortController();
  private readonly exits: Promise<ProcessExit>[] = [];
  private readonly serviceExits: Promise<ProcessExit>[] = [];

  constructor(private readonly logDirectory: string) {}

  /** Runs `command` to completion. Rejects unless it exits with status 0. */
  async runCommand(command: Command): Promise<void> {
    const { isSuccess, report } = await this.spawnProcess(command);
    if (!isSuccess) {
      throw new Error(report);
    }
  }

  /** Starts a long-running `command` and resolves once `readinessUrl` answers with a 2xx status. */
  async startService(command: Command, readinessUrl: string): Promise<void> {
    let earlyExit: ProcessExit | undefined;
    this.serviceExits.push(this.spawnProcess(command).then(exit => (earlyExit = exit)));
    await pollUntilDefined(`${command.name} at ${readinessUrl}`, STARTUP_TIMEOUT_MS, async () => {
      const response = await fetch(readinessUrl).catch(() => undefined);
      if (earlyExit) {
        throw new Error(earlyExit.report);
      }
      return response?.ok ? response : undefined;
    });
  }

  /** Rejects when any service exits. */
  async watchServices(): Promise<never> {
    throw new Error((await Promise.race(this.serviceExits)).report);
  }

  /** Sends SIGTERM to every process and waits for their exits. */
  async stopAll(): Promise<void> {
    this.abortController.abort();
    await Promise.all(this.exits);
  }

  private spawnProcess({ name, file, args, env }: Command): Promise<ProcessExit> {
    const { signal } = this.abortController;
    signal.throwIfAborted();
    mkdirSync(this.logDirectory, { recursive: true });
    const logPath = path.join(this.logDirectory, `${name}.log`);
    const logDescriptor = openSync(logPath, 'w');
    const child = spawn(file, args, {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: ['ignore', logDescriptor, logDescriptor],
      signal,
    });
    closeSync(logDescriptor);

    const exit = new Promise<ProcessExit>(resolve => {
      let spawnError = '';
      child.on('error', error => (spawnError = error.message));
      child.on('close', (exitCode, exitSignal) => {
        const logLines = readFileSync(logPath, 'utf8').split('\n').slice(-LOG_TAIL_LINE_COUNT);
        const summary = `${name} exited with ${exitSignal ?? `status ${exitCode}`}. ${spawnError}`;
        resolve({ isSuccess: exitCode === 0, report: [summary, ...logLines].join('\n') });
      });
    });
    this.exits.push(exit);
    return exit;
  }
}
