/** A file that cannot be used. The message tells the user why, and what to do. */
export class RefusedFile extends Error {}
