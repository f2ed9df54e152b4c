/** A rejection whose `message` and optional `detail` are shown to the user. */
export class UserError extends Error {
  constructor(message, detail) {
    super(message);
    this.name = 'UserError';
    this.detail = detail;
  }
}
