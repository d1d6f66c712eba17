/** An error whose message holds none of the user's text, so the log can keep it. */
export class AppError extends Error {
  name = 'AppError';
}
