import type { Instant } from '../calendar';
import { textSchema } from '../input';
import { defineRefusals } from '../refusal';

export const OUTCOMES = ['approved', 'rejected'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Decision {
  outcome: Outcome;
  /** Never null for a rejection. */
  comment: string | null;
  by: { id: string; name: string };
  at: Instant;
}

export const decisionCommentSchema = textSchema(1000);

export const taskRefusal = defineRefusals('tasks', ['comment-required', 'already-handled', 'changed']);

export const lacksComment = (outcome: Outcome, comment: string) => outcome === 'rejected' && !comment.trim();
