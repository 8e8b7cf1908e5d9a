import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

/** Serves the built preview on a free loopback port while `operation` runs. */
export async function runWithPreview(operation: (url: string) => Promise<void>): Promise<void> {
  // A phone has the app's files installed, so the browser may cache them.
  const server = createServer(
    sirv(path.join(__dirname, '../dev/dist'), { single: true, maxAge: 3600, immutable: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await operation(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
  }
}
