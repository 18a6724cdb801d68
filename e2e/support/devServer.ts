import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

export const SERVER_BINARY = path.resolve('build/dev-server');

const BASE_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///saheli_dev';
const READY_LOG_LINE = /server is ready url=(\S+)\n/;
const READY_POLL_INTERVAL_MS = 50;

const runCommand = promisify(execFile);

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(BASE_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runSql(databaseName: string, sql: string): Promise<string> {
  const options = ['--no-psqlrc', '--tuples-only', '--no-align', '--command', sql];
  const { stdout } = await runCommand('psql', [...options, getDatabaseUrl(databaseName)]);
  return stdout.trim();
}

/** A development server process with a database of its own. */
export class DevServer {
  url = '';
  log = '';
  private readonly databaseName = `saheli_e2e_${randomUUID().replaceAll('-', '')}`;
  private process: ChildProcess | undefined;

  async start(environment: Record<string, string>) {
    this.process = spawn(SERVER_BINARY, {
      env: {
        ...process.env,
        ...environment,
        HTTP_ADDR: '127.0.0.1:0',
        DATABASE_URL: getDatabaseUrl(this.databaseName),
      },
    });
    this.process.stdout?.on('data', (chunk) => (this.log += chunk));
    this.process.stderr?.on('data', (chunk) => (this.log += chunk));

    while (!this.url) {
      if (!this.isRunning()) {
        throw new Error(`development server exited before it was ready:\n${this.log}`);
      }
      await delay(READY_POLL_INTERVAL_MS);
      this.url = READY_LOG_LINE.exec(this.log)?.[1] ?? '';
    }
  }

  async stop() {
    if (this.process && this.isRunning()) {
      this.process.kill('SIGKILL');
      await once(this.process, 'exit');
    }
    await runSql('postgres', `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
  }

  /** Moves the server's clock forward. */
  async advanceClock(advanceS: number) {
    await this.postDevRoute('/dev/clock', { advanceS });
  }

  /** Returns a session token for `phone` without a sign-in code. */
  async createSession(phone: string): Promise<string> {
    const response = await this.postDevRoute('/dev/sessions', { phone });
    return (await response.json()).token;
  }

  /** Returns the latest sign-in code that was sent to `phone`. */
  async getSignInCode(phone: string): Promise<string> {
    const response = await fetch(`${this.url}/dev/sms?${new URLSearchParams({ phone })}`);
    return (await response.json()).code;
  }

  /** Returns the result of `sql` as text: one row a line, with columns separated by `|`. */
  queryDatabase(sql: string): Promise<string> {
    return runSql(this.databaseName, sql);
  }

  private isRunning(): boolean {
    return this.process?.exitCode === null && this.process.signalCode === null;
  }

  private async postDevRoute(route: string, body: object): Promise<Response> {
    const response = await fetch(this.url + route, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST ${route} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
