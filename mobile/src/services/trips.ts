import type { Fix, Position, RouteStretch } from '@hourwell/domain/trips';
import type { ComponentType } from 'react';
import type { Unsubscribe } from './core';

export interface LocationAccess {
  /** Android says `not-granted` also when it would refuse to ask again. */
  permission: 'not-granted' | 'blocked' | 'while-in-use' | 'always';
  precise: boolean;
  /** The phone's own location switch. */
  turnedOn: boolean;
}

export type LocationQuestion = 'while-in-use' | 'always' | 'precise';
export type LocationAnswer = 'granted' | 'denied' | 'blocked';

export interface TripFix extends Fix {
  tripId: string;
  faked: boolean;
}

export interface Tracking {
  tripId: string;
  /** Whether location is allowed at all times, so that tracking can start again by itself. */
  always: boolean;
  /** The notification that Android shows for as long as it tracks. */
  notice: { title: string; text: string; channelName: string };
}

/** The phone's location. Only `ask` ever prompts. */
export interface LocationService {
  /** Once per launch. Tracking that was on when the app was closed goes on. */
  wake(): Promise<void>;
  access(): Promise<LocationAccess>;
  onAccessChange(listener: () => void): Unsubscribe;
  ask(question: LocationQuestion): Promise<LocationAnswer>;
  openSettings(page: 'app' | 'location'): Promise<void>;
  /** Stores a fix a second until `stop`, also while the app is closed. It needs the permission. */
  start(tracking: Tracking): Promise<void>;
  stop(): Promise<void>;
  onFix(listener: (fix: TripFix) => void): Unsubscribe;
  storedFixes(): Promise<TripFix[]>;
  clearStoredFixes(): Promise<void>;
  /** One fresh position, which is not stored. Null without the permission, or when none comes in ten seconds. */
  position(): Promise<Position | null>;
}

export interface RouteViewProps {
  stretches: RouteStretch[];
  start: Position;
  end: Position;
  /** What to show: a centre, and the degrees across. */
  area: Position & { latSpan: number; lngSpan: number };
  /** The view follows `area`, and cannot be dragged. */
  fixed: boolean;
}

export interface TripServices {
  location: LocationService;
  /** Null where no map can be shown. The route is then drawn without one. */
  RouteMap: ComponentType<RouteViewProps> | null;
  /** Offers a file to other apps. It resolves also when the person backs out. */
  shareFile(file: { name: string; type: string; text: string }): Promise<void>;
}
