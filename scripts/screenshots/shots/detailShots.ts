import type {Shot} from 'scripts/screenshots/shot';

export const DETAIL_SHOTS: Shot[] = [];
