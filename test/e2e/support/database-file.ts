import { expect } from '@playwright/test';

// In a browser, expo-sqlite keeps each database in a randomly named file, after a header that starts with its path.
const HEADER_BYTES = 4096;

/** Closes the app, writes `bytes` into its database file at `position`, and opens the app again. */
export async function overwriteDatabaseFile(page, position, bytes) {
  // Any page of the same origin that is not the app releases the file.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const writeBytes = () =>
    page.evaluate(
      async (write) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of pool.values()) {
          if (!(await (await handle.getFile()).slice(0, 20).text()).startsWith('/logbook.db\0')) continue;
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position: write.position, data: new Uint8Array(write.bytes) });
          return stream.close();
        }
        throw new Error('The pool has no file for /logbook.db');
      },
      { position: HEADER_BYTES + position, bytes },
    );
  await expect(writeBytes).toPass();
  await page.goto('/');
}

/**
 * Makes SQLite's worker hang after `writeCount` more writes to the database file, and so halfway through a commit.
 * The `reached` promise of the result resolves at that point.
 */
export async function suspendAfterWrites(page, writeCount) {
  const [worker] = page.workers();
  await worker.evaluate((remainingCount) => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (buffer, options) {
      const header = new Uint8Array(20);
      this.read(header, { at: 0 });
      if (new TextDecoder().decode(header).startsWith('/logbook.db\0') && (remainingCount -= 1) < 0) {
        new BroadcastChannel('suspended').postMessage(null);
        for (;;);
      }
      return write.call(this, buffer, options);
    };
  }, writeCount);
  const listener = await page.evaluateHandle(() => {
    const channel = new BroadcastChannel('suspended');
    return { channel, reached: new Promise((resolve) => (channel.onmessage = () => resolve(null))) };
  });
  return { reached: listener.evaluate(({ reached }) => reached) };
}
