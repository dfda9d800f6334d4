/** Length limit of names in the API contract. */
export const MAX_NAME_LENGTH = 200;
