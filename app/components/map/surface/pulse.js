export const PULSE_MS = 1100;

/** How many times its marker's width a pulse has spread to when it fades out. */
export const PULSE_SPREAD = 2.8;
