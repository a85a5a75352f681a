import type { Feature } from '../features/Feature';
import type { DeviceServices } from '../services/DeviceServices';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<DeviceServices>('Services');
export const [FeaturesContext, useFeatures] = requiredContext<readonly Feature[]>('Features');
export const [SignOutContext, useSignOut] = requiredContext<() => Promise<void>>('Sign-out');
