import { nanoid } from 'nanoid/non-secure';

/** Ids are no secret and need only differ within one account, so they can be short. */
export const newId = (): string => nanoid(12);
