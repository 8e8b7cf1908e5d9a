import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

// The headless shell opens a page much sooner than the full browser does.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Charts need WebGL, which SwiftShader provides on a machine with no GPU. Compositing is quicker without it.
  return {
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
  };
}

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IE',
  timezoneId: 'Europe/Dublin',
};
