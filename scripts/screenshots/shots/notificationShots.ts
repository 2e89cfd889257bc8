import type {Shot} from 'scripts/screenshots/shot';

export const NOTIFICATION_SHOTS: Shot[] = [];
