/** A rejection whose `message` and optional `detail` are shown to the user. */
export class UserError extends Error {
  constructor(message, detail) {
    super(message);
    this.name = 'UserError';
    this.detail = detail;
  }
}

/** Returns `{message, detail}`: a UserError's own, or else `fallback`'s. */
export function getErrorText(error, fallback) {
  const {message, detail} = error instanceof UserError ? error : fallback;
  return {message, detail};
}
