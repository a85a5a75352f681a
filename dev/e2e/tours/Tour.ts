import type { TestOrganisation } from '../../testing/TestOrganisation';
import type { Employer, Phone } from '../Phone';

export interface Guide {
  /** The tours' shared copy of the demo organisation, for screens with history. A tour changes nothing in it. */
  demo(): Promise<TestOrganisation>;
  phoneOf(employer: Employer, person: string): Promise<Phone>;
  /** Call it at each screen or state worth seeing, once its content shows. */
  look(phone: Phone, screen: string): Promise<void>;
}

/** A walk through a feature's screens, for the accessibility test and for screenshots. */
export type Tour = (guide: Guide) => Promise<void>;
