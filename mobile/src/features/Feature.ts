import type { Task, TaskKind } from '@hourwell/domain/tasks';
import type { ComponentType, FunctionComponent } from 'react';
import type { Texts } from '../i18n/defineTexts';
import type { ScreenDefinition } from '../navigation/defineScreen';
import type { OutboxKind } from '../outbox/OutboxKind';
import type { DeviceServices } from '../services/DeviceServices';
import type { Session } from '../store/Session';

/** What a feature adds to the app. */
export interface Feature {
  texts: Texts[];
  screens?: ScreenDefinition[];
  outboxKinds?: OutboxKind[];
  /** What an approver sees of a task, above Approve and Reject. `detail` is what the feature's handler describes. */
  taskViews?: Partial<Record<TaskKind, FunctionComponent<{ task: Task; detail: never }>>>;
  /** Mounted, out of sight and inside navigation, for as long as someone is signed in. */
  Lifecycle?: ComponentType;
  /** Shown under the header of every tab. */
  Indicator?: ComponentType;
  /** Once per launch, whether or not anyone is signed in. */
  onLaunch?(services: DeviceServices): Promise<void>;
  /** When the person signs out, or someone else signs in after their sign-in expired. Expiry alone does not run it. */
  onSignOut?(session: Session): Promise<void>;
}
