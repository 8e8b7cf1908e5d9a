import { test as base, expect } from '@playwright/test';

import { App } from './app';

/** Collects every console error, uncaught error, and request for anything but the app's own files. */
function recordViolations(context, baseURL) {
  const violations = [];
  context.on('console', (message) => message.type() === 'error' && violations.push(`Console error: ${message.text()}`));
  context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    const isOwnFile = request.method() === 'GET' && (origin === baseURL || protocol === 'data:');
    if (!isOwnFile) violations.push(`Request: ${request.method()} ${request.url()}`);
  });
  return violations;
}

export const test = base.extend({
  /** The instant at which the browser's clock starts. It runs on from there. */
  startTime: ['2026-06-15T11:00:00Z', { option: true }],

  app: async ({ context, page, baseURL, startTime }, provideFixture) => {
    const violations = recordViolations(context, baseURL);
    await context.clock.setSystemTime(new Date(startTime));
    await provideFixture(new App(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
