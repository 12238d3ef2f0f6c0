/** Records an unexpected error. It never throws, and never transmits journal text. */
export type ErrorReporter = (error: unknown) => void;
