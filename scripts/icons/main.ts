import {getCirclePath, VANE_ARROW_PATH, VANE_FRAME_PATH} from 'components/artwork/paths';
import {launchChromium} from 'scripts/browser/chromium';
import {SKY_GRADIENTS, SUN_COLORS} from 'theme/skyColors';

function drawGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function drawVane(color: string, strokeWidth: number): string {
  const attributes = `fill="${color}" stroke="${color}" stroke-width="${strokeWidth}"`;
  return `<path d="${VANE_FRAME_PATH}${VANE_ARROW_PATH}" ${attributes} stroke-linecap="round" stroke-linejoin="round"/>`;
}

const SKY = `${drawGradient('sky', SKY_GRADIENTS.clear.day)}<path d="M-150-150h300v360h-300z" fill="url(#sky)"/>`;
const SUN = `${drawGradient('sun', SUN_COLORS)}<circle r="55" fill="url(#sun)"/>`;
const MARK = `<circle r="82" fill="white" opacity="0.12"/>${SUN}${drawVane('white', 7)}`;
const OUTLINE_MARK = `
  <mask id="gap"><circle r="150" fill="white"/>${drawVane('black', 22)}</mask>
  <circle r="55" fill="none" stroke="white" stroke-width="9" mask="url(#gap)"/>${drawVane('white', 9)}`;
const ROUND_MARK = `
  <clipPath id="round"><path d="${getCirclePath(0, 0, 100)}"/></clipPath><g clip-path="url(#round)">${SKY}${MARK}</g>`;

/** `extent` is half the side of the drawn square. Android crops an adaptive icon to its central two thirds. */
const ICONS = [
  {name: 'app', pixelSize: 1024, extent: 100, content: SKY + MARK},
  {name: 'adaptive-background', pixelSize: 432, extent: 150, content: SKY},
  {name: 'adaptive-foreground', pixelSize: 432, extent: 150, content: MARK},
  {name: 'adaptive-monochrome', pixelSize: 432, extent: 160, content: OUTLINE_MARK},
  {name: 'notification', pixelSize: 96, extent: 82, content: OUTLINE_MARK},
  {name: 'splash', pixelSize: 640, extent: 100, content: ROUND_MARK},
];

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const {name, pixelSize, extent, content} of ICONS) {
    const page = await browser.newPage({viewport: {width: pixelSize, height: pixelSize}});
    const viewBox = [-extent, -extent, 2 * extent, 2 * extent].join(' ');
    await page.setContent(`<body style="margin: 0"><svg viewBox="${viewBox}" display="block">${content}</svg></body>`);
    await page.screenshot({path: `assets/icons/${name}.png`, omitBackground: true});
  }
  await browser.close();
}

void writeIcons();
