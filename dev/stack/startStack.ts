import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase } from './database';
import { getPackageBinary } from './paths';
import { checkGoInstalled } from './prerequisites';
import type { ProcessGroup } from './ProcessGroup';

export const LOOPBACK_HOST = '127.0.0.1';
const VITE_CONFIG_ARGS = ['--config', 'dev/vite.config.mts'];

export interface StackOptions {
  databaseUrl: string;
  /** Receives the server binary, the JWT secret, uploaded files and the preview build. */
  stateDirectory: string;
  ports: { api: number; smtp: number; inbox: number; preview: number };
  /** 'sources' serves the current sources like 'hot-reload', but never reloads an open page. */
  previewMode: 'hot-reload' | 'sources' | 'production';
}

/** Describes a running stack. It is JSON, so that other processes can read it from a file. */
export interface Stack {
  apiUrl: string;
  inboxUrl: string;
  previewUrl: string;
  serverBinary: string;
  serverEnv: Record<string, string>;
}

/** Starts the SMTP sink, the migrated server and the browser preview in `processes`. */
export async function startStack(processes: ProcessGroup, options: StackOptions): Promise<Stack> {
  checkGoInstalled();
  await createDatabase(options.databaseUrl);
  const stack = describeStack(options);
  await Promise.all([
    startSmtpSink(processes, stack, options),
    startServer(processes, stack),
    startPreview(processes, stack, options),
  ]);
  return stack;
}

function describeStack({ databaseUrl, stateDirectory, ports }: StackOptions): Stack {
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const filesDirectory = path.join(stateDirectory, 'files');
  mkdirSync(filesDirectory, { recursive: true });
  return {
    apiUrl,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    previewUrl: `http://${LOOPBACK_HOST}:${ports.preview}`,
    serverBinary: path.join(stateDirectory, 'gearproof'),
    serverEnv: {
      DATABASE_URL: databaseUrl,
      HTTP_ADDR: `${LOOPBACK_HOST}:${ports.api}`,
      PUBLIC_URL: apiUrl,
      JWT_SECRET: loadJwtSecret(stateDirectory),
      FILES_DIR: filesDirectory,
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      MAIL_FROM: 'no-reply@gearproof.example',
      SIGNUP_ENABLED: 'true',
    },
  };
}

/** The secret is stored so that sessions survive a restart. */
function loadJwtSecret(stateDirectory: string): string {
  const secretPath = path.join(stateDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) {
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

function startSmtpSink(processes: ProcessGroup, stack: Stack, { ports }: StackOptions) {
  const args = ['--ip', LOOPBACK_HOST, '--smtp', `${ports.smtp}`, '--web', `${ports.inbox}`];
  // MailDev's certificate is self-signed, so the server would refuse its STARTTLS.
  args.push('--hide-extensions', 'STARTTLS');
  return processes.startService(
    { name: 'maildev', file: getPackageBinary('maildev'), args },
    `${stack.inboxUrl}/healthz`,
  );
}

async function startServer(processes: ProcessGroup, stack: Stack) {
  const { serverBinary: file, serverEnv: env } = stack;
  await processes.runCommand({
    name: 'server-build',
    file: 'go',
    args: ['-C', 'server', 'build', '-o', file, './cmd/gearproof'],
  });
  await processes.runCommand({ name: 'migrate', file, args: ['migrate'], env });
  await processes.startService(
    { name: 'server', file, args: ['serve'], env },
    `${stack.apiUrl}/readyz`,
  );
}

async function startPreview(processes: ProcessGroup, stack: Stack, options: StackOptions) {
  const file = getPackageBinary('vite');
  const env = {
    PREVIEW_API_URL: stack.apiUrl,
    PREVIEW_CACHE_DIRECTORY: path.join(options.stateDirectory, '.vite'),
    PREVIEW_HOT_RELOAD: String(options.previewMode === 'hot-reload'),
  };
  let args = [...VITE_CONFIG_ARGS, '--port', `${options.ports.preview}`, '--strictPort'];
  if (options.previewMode === 'production') {
    const outputArgs = ['--outDir', path.join(options.stateDirectory, 'preview')];
    await processes.runCommand({
      name: 'preview-build',
      file,
      args: ['build', ...VITE_CONFIG_ARGS, ...outputArgs],
      env,
    });
    args = ['preview', ...args, ...outputArgs];
  }
  await processes.startService({ name: 'preview', file, args, env }, stack.previewUrl);
}
