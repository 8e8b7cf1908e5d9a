import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const SIZE_PX = 1024;

const IMAGES = [
  { name: 'icon', color: '#FFFFFF', background: 'linear-gradient(#10916A, #086445)', scale: 1 },
  { name: 'icon-dark', color: '#56DBA2', background: 'transparent', scale: 1 },
  // A launcher may mask everything outside a centred circle of 66/108 of the width.
  { name: 'adaptive-icon', color: '#FFFFFF', background: 'transparent', scale: 0.64 },
  { name: 'splash', color: '#0A7350', background: 'transparent', scale: 1 },
  { name: 'splash-dark', color: '#56DBA2', background: 'transparent', scale: 1 },
];

async function renderIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const { name, color, background, scale } of IMAGES) {
      const css = `body { margin: 0; color: ${color}; background: ${background} } svg { display: block; scale: ${scale} }`;
      await page.setContent(`<style>${css}</style>${logo}`);
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
