import { getRandomValues } from 'expo-crypto';

// The ics library calls the global crypto.getRandomValues through nanoid, and Hermes has no crypto global.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
