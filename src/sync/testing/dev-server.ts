import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The Go dev server as a child process on loopback, with a database that survives restarts. */
export class DevServer {
  url = 'http://127.0.0.1:0';
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'runup-sync-'));
  private process?: ChildProcess;

  constructor() {
    execFileSync('go', ['-C', 'server', 'build', '-o', this.directory, './dev', './cmd/server']);
  }

  async start() {
    const flags = ['-addr', new URL(this.url).host, '-data-dir', path.join(this.directory, 'data')];
    this.process = spawn(path.join(this.directory, 'dev'), flags, {
      cwd: 'server',
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    for await (const line of createInterface(this.process.stderr)) {
      const address = /listening addr=(\S+)/.exec(line)?.[1];
      if (!address) continue;
      this.url = `http://${address}`;
      this.process.stderr.resume();
      return;
    }
    throw new Error('The dev server exited before it listened');
  }

  async kill() {
    const exit = once(this.process, 'exit');
    this.process.kill('SIGKILL');
    await exit;
  }

  runCommand(command: 'backup' | 'restore') {
    const backupPath = path.join(this.directory, 'backup.db');
    if (command === 'backup') rmSync(backupPath, { force: true });
    execFileSync(path.join(this.directory, 'server'), [command, backupPath], {
      env: { DATA_DIR: path.join(this.directory, 'data') },
    });
  }

  async remove() {
    await this.kill();
    rmSync(this.directory, { recursive: true });
  }
}
