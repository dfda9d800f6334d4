/** Length limit of names in the API contract. */
export const MAX_NAME_LENGTH = 200;

export const LEAD_DAYS_RANGE = { min: 0, max: 365 };
export const REPLACE_INTERVAL_DAYS_RANGE = { min: 1, max: 36500 };
export const MAX_NOTE_LENGTH = 2000;

export const KIT_LIMITS = { jobTitleCount: 1000, entryCount: 50, alternativeCount: 10 };
