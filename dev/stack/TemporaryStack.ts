import { randomBytes } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { checkDatabaseServer, createDatabaseUrl, dropDatabase } from './database';
import { STATE_DIRECTORY } from './paths';
import { ProcessGroup } from './ProcessGroup';
import { LOOPBACK_HOST, startStack, type Stack, type StackOptions } from './startStack';

const findFreePort = () => getPort({ host: LOOPBACK_HOST });

/** A stack with its own database, ports and directory, so that several can run at once. */
export class TemporaryStack {
  private readonly id = randomBytes(6).toString('hex');
  private readonly databaseUrl = createDatabaseUrl(`gearproof_e2e_${this.id}`);
  private readonly stateDirectory = path.join(STATE_DIRECTORY, 'stacks', this.id);
  /** Holds the Stack as JSON once `start` has resolved. */
  readonly descriptionPath = path.join(this.stateDirectory, 'stack.json');
  readonly processes: ProcessGroup;

  /** Rejects when MySQL is unreachable, before there is anything to clean up. */
  static async create(logDirectory?: string): Promise<TemporaryStack> {
    await checkDatabaseServer();
    return new TemporaryStack(logDirectory);
  }

  private constructor(logDirectory?: string) {
    this.processes = new ProcessGroup(logDirectory ?? this.stateDirectory);
  }

  async start(previewMode: StackOptions['previewMode']): Promise<Stack> {
    const stack = await startStack(this.processes, {
      databaseUrl: this.databaseUrl,
      stateDirectory: this.stateDirectory,
      ports: {
        api: await findFreePort(),
        smtp: await findFreePort(),
        inbox: await findFreePort(),
        preview: await findFreePort(),
      },
      previewMode,
    });
    writeFileSync(this.descriptionPath, JSON.stringify(stack));
    return stack;
  }

  /** Stops the processes and deletes the database and the files. */
  async destroy(): Promise<void> {
    await this.processes.stopAll();
    rmSync(this.stateDirectory, { recursive: true, force: true });
    await dropDatabase(this.databaseUrl);
  }
}
