import type {Shot} from 'scripts/screenshots/shot';

export const ALERT_SHOTS: Shot[] = [];
