import type {Shot} from 'scripts/screenshots/shot';

export const LOCATION_SHOTS: Shot[] = [];
