/** An expected failure. `code` selects the text that the user sees; `message` is for logs. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options)
    this.name = 'CodedError'
    this.code = code
  }
}
