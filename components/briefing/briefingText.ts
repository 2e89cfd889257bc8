import {type Briefing, MAX_BRIEFINGS} from 'types/briefing';

export const PERIOD_LABELS: Record<Briefing['period'], string> = {today: 'Today', tonight: 'Tonight'};

export const LIMIT_MESSAGE = `You can have up to ${MAX_BRIEFINGS} briefings. Delete one to add another.`;
