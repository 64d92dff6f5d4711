import { afterEach, beforeEach } from 'vitest';
import { killProcesses } from './process';
import { type Engine, newInstallation } from './server';

/** A new installation for each test, removed with any server still running on it. */
export function useInstallation(engine: Engine = 'sqlite') {
  const installation = {} as Awaited<ReturnType<typeof newInstallation>>;
  beforeEach(async () => void Object.assign(installation, await newInstallation(engine)));
  afterEach(() => {
    killProcesses();
    installation.remove();
  });
  return installation;
}
