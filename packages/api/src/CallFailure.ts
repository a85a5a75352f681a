/** A call got no answer from the rules. It may or may not have taken effect, and is safe to send again. */
export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly reason: 'offline' | 'timeout' | 'server';

  constructor(reason: CallFailure['reason']) {
    super(`The call failed: ${reason}`);
    this.reason = reason;
  }
}
