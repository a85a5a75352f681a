export type RefusalDetails = Record<string, string | number>;

/** A refusal as it is sent and stored. The code is `feature/reason` and never changes. */
export interface RefusalData {
  code: string;
  details: RefusalDetails;
}

/** A rule said no. The app turns the code into a sentence that says what to do. */
export class Refusal extends Error implements RefusalData {
  override readonly name = 'Refusal';
  readonly code: string;
  readonly details: RefusalDetails;

  constructor(code: string, details: RefusalDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  toJSON(): RefusalData {
    return { code: this.code, details: this.details };
  }
}

export interface Refusals<Reason extends string = string> {
  (reason: Reason, details?: RefusalDetails): Refusal;
  feature: string;
  reasons: readonly Reason[];
  /** Whether a caught value is this refusal. */
  is(error: unknown, reason: Reason): boolean;
}

/** Declares the reasons for which a feature refuses. */
export function defineRefusals<const Reason extends string>(
  feature: string,
  reasons: readonly Reason[],
): Refusals<Reason> {
  const refuse = (reason: Reason, details?: RefusalDetails) => new Refusal(`${feature}/${reason}`, details);
  const is = (error: unknown, reason: Reason) =>
    error instanceof Refusal && error.code === `${feature}/${reason}`;
  return Object.assign(refuse, { feature, reasons, is });
}
