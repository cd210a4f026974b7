// Draws the app's icons into assets/. Run it with `npx tsx dev/icons/render-icons.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SEED_COLOR } from '@/theme/tokens';
import { getChromiumLaunchOptions } from '@dev/node/chromium';

const CREAM = '#FFF1EA';

/** A sofa with a play symbol cut out of its back, centred in a 100 × 100 box. */
const MARK = `
  <path fill-rule="evenodd" d="M29 18h42a15 15 0 0 1 15 15v6.3A14 14 0 0 0 75 53v5H25v-5
    a14 14 0 0 0-11-13.7V33a15 15 0 0 1 15-15z
    M42.5 30.2v16.6a2 2 0 0 0 3 1.7l14-8.3a2 2 0 0 0 0-3.4l-14-8.3a2 2 0 0 0-3 1.7z"/>
  <path d="M2 53a9.5 9.5 0 0 1 19 0v6a3 3 0 0 0 3 3h52a3 3 0 0 0 3-3v-6a9.5 9.5 0 0 1 19 0v16
    a9 9 0 0 1-9 9H11a9 9 0 0 1-9-9z"/>
  <rect x="14" y="72" width="8" height="14" rx="3.5"/>
  <rect x="78" y="72" width="8" height="14" rx="3.5"/>`;

const SQUARE = `<rect width="100" height="100" fill="${SEED_COLOR}"/>`;
const CIRCLE = `<circle cx="50" cy="50" r="50" fill="${SEED_COLOR}"/>`;

const ICONS = [
  { name: 'icon', sizePx: 1024, markScale: 0.68, color: CREAM, background: SQUARE },
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.48, color: CREAM, background: '' },
  { name: 'monochrome-icon', sizePx: 1024, markScale: 0.48, color: '#FFFFFF', background: '' },
  { name: 'notification-icon', sizePx: 96, markScale: 1, color: '#FFFFFF', background: '' },
  { name: 'splash-icon', sizePx: 512, markScale: 0.64, color: CREAM, background: CIRCLE },
];

async function renderIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, sizePx, markScale, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<body style="margin:0">
      <svg viewBox="0 0 100 100" style="display:block">${background}
        <g fill="${color}" transform="translate(50 50) scale(${markScale}) translate(-50 -52)">${MARK}</g>
      </svg>`);
    const outputPath = path.join(__dirname, '../../assets', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
