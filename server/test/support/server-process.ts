import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import packageJson from '../../../package.json' with { type: 'json' };

const ENTRY_POINT = path.join(import.meta.dirname, '../../src/main.ts');
const HEAP_FLAGS = packageJson.scripts.start.match(/--(max|heap)-\S+/g);
const KEPT_LOG_LINE_COUNT = 200;

/** Runs the production entry point in a process of its own, by default on a free port. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, [...HEAP_FLAGS, ENTRY_POINT], {
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`the server exited with code ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      if (logLines.length === KEPT_LOG_LINE_COUNT) return;
      logLines.push(line);
      const listeningUrl = line.match(/listening at (http:[^"]+)/)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
  });

  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves to the exit code. */
    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
