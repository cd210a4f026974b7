// Draws the app's icons into assets/. Run it with `npx tsx dev/icons/render-icons.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SEED_COLOR } from '@/theme/tokens';
import { getChromiumLaunchOptions } from '@dev/node/chromium';

const CREAM = '#FFF1EA';

/** A sofa whose back cushions are the bars of a level meter, centred in a 100 × 100 box. */
const MARK = `
  <rect x="23" y="36" width="11" height="22" rx="5.5"/>
  <rect x="37.33" y="14" width="11" height="44" rx="5.5"/>
  <rect x="51.67" y="24" width="11" height="34" rx="5.5"/>
  <rect x="66" y="40" width="11" height="18" rx="5.5"/>
  <path d="M6 52.5a6.5 6.5 0 0 1 13 0V56a6 6 0 0 0 6 6h50a6 6 0 0 0 6-6v-3.5a6.5 6.5 0 0 1 13 0V64
    a14 14 0 0 1-14 14H20A14 14 0 0 1 6 64z"/>
  <rect x="20" y="74" width="7" height="12" rx="3.5"/>
  <rect x="73" y="74" width="7" height="12" rx="3.5"/>`;

const SQUARE = `<rect width="100" height="100" fill="${SEED_COLOR}"/>`;
const CIRCLE = `<circle cx="50" cy="50" r="50" fill="${SEED_COLOR}"/>`;

const ICONS = [
  { name: 'icon', sizePx: 1024, markScale: 0.7, color: CREAM, background: SQUARE },
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.5, color: CREAM, background: '' },
  { name: 'monochrome-icon', sizePx: 1024, markScale: 0.5, color: '#FFFFFF', background: '' },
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
