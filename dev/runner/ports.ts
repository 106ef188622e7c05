import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Polls until something listens on `port`. The wait does not keep the process alive. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortOpen(port))) {
    await sleep(250, undefined, { ref: false });
  }
}
