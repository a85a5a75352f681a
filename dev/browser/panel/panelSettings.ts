import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** Settings of the pretend phone. Like a real phone's, they outlast a restart of the app. */
export const panelSettings = <Settings extends object>(name: string, defaults: Settings) =>
  create<Settings>()(persist(() => defaults, { name: `phone/${name}` }));
