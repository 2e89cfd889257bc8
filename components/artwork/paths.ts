/** SVG path data of the shapes that icons, skies and illustrations share. Each shape is centered on the origin. */

export function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** Returns `count` evenly spaced radial lines. The first points up. */
export function getSpokesPath(count: number, innerRadius: number, outerRadius: number): string {
  return Array.from({length: count}, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
  }).join('');
}

/** 38 wide and 24 high. */
export const CLOUD_PATH = 'M-11.5 12a7.5 7.5 0 0 1 0-15h.7a10.6 10.6 0 0 1 20.6-1.2h1.1a8.1 8.1 0 0 1 0 16.2z';
/** 20 wide and 20 high. */
export const SUN_PATH = getCirclePath(0, 0, 10);
export const SUN_RAYS_PATH = getSpokesPath(8, 14.5, 18.5);
/** 28 wide and 28 high. */
export const CRESCENT_PATH = 'M-1.5-14A14 14 0 1 0 13.4 4.2A11.8 11.8 0 0 1-1.5-14z';
/** 12 wide and 21 high. */
export const BOLT_PATH = 'M2.5-10.5L-6 2h5l-1.8 8.5L6-2.5H1z';
export const SNOWFLAKE_PATH = getSpokesPath(6, 0, 3.4);

/** The pole, shaft and crossbar of the weather vane, as strokes. The pivot is the origin. */
export const VANE_FRAME_PATH = 'M0-32V130M-45 0H50M-24 54H24';
/** The tail, head and finial of the weather vane, as filled shapes. */
export const VANE_ARROW_PATH = `M-73-16h19l15 16-15 16h-19l11-16zM48-14L71 0 48 14z${getCirclePath(0, -32, 5)}`;
