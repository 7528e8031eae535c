/** A rejected request. Its status code and message are sent to the client. */
export class ClientError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ClientError';
    this.statusCode = statusCode;
  }
}
