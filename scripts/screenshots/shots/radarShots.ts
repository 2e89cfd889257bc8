import type {Shot} from 'scripts/screenshots/shot';

export const RADAR_SHOTS: Shot[] = [];
