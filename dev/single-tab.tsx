import { useEffect, useState, type ReactNode } from 'react';

// A reloaded page can start before the old one has released the lock.
const LOCK_TIMEOUT_MS = 1500;

/** Resolves to true once this tab holds the lock, which it keeps until it closes. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('ev-logbook', options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

async function acquireLock(): Promise<boolean> {
  return (await requestLock({ ifAvailable: true })) || requestLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) });
}

const lockResult = acquireLock();

/** The browser gives the database file to one tab at a time. */
export function SingleTab({ children }: { children: ReactNode }): ReactNode {
  const [hasLock, setHasLock] = useState<boolean | null>(null);
  useEffect(() => void lockResult.then(setHasLock), []);
  if (hasLock === null) return null;
  if (hasLock) return children;
  return (
    <main style={{ margin: 'auto', padding: 24, fontFamily: 'sans-serif', textAlign: 'center' }}>
      <h1>EV Logbook is open in another tab</h1>
      <p>A browser lets only one tab use the logbook. Close the other tab, then reload this one.</p>
    </main>
  );
}
