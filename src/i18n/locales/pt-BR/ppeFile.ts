import type { ppeFile as english } from '../en/ppeFile';

export const ppeFile: typeof english = {};
