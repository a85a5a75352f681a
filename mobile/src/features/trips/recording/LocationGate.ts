import { createStore } from 'zustand/vanilla';
import type { LocationAnswer, LocationService } from '../../../services/trips';
import type { Drafts } from '../../../store/Drafts';
import { type AccessState, accessStateOf, isGranted } from './AccessState';

const LAST_ANSWER = 'trips/location-answer';

/** Knows whether location may be used, and takes the step that leads on from each obstacle. */
export class LocationGate {
  /** Null until the phone has been asked. */
  readonly store = createStore<AccessState | null>(() => null);
  private readonly location: LocationService;
  private readonly drafts: Drafts;

  constructor(location: LocationService, drafts: Drafts) {
    this.location = location;
    this.drafts = drafts;
  }

  async check(): Promise<AccessState> {
    const access = await this.location.access();
    const lastAnswer = this.drafts.get<LocationAnswer>(LAST_ANSWER);
    const state = accessStateOf(access, lastAnswer);
    this.store.setState(state, true);
    if (lastAnswer && isGranted(access)) await this.drafts.remove(LAST_ANSWER);
    return state;
  }

  /** Prompts where the phone still will, and opens Settings where it will not. */
  async ask(): Promise<AccessState> {
    const state = await this.check();
    if (state === 'off') await this.location.openSettings('location');
    else if (state === 'approximate' || state === 'while-in-use')
      await this.askForMore(state === 'approximate' ? 'precise' : 'always');
    else if (state !== 'always') {
      const answer = await this.location.ask('while-in-use');
      if (state === 'blocked' && answer === 'blocked') await this.location.openSettings('app');
      await this.drafts.set(LAST_ANSWER, answer);
    }
    return this.check();
  }

  /** A phone answers `blocked` both when the person has just said no and when it showed no prompt at all. */
  private async askForMore(question: 'precise' | 'always') {
    const key = `${LAST_ANSWER}/${question}`;
    const answer = await this.location.ask(question);
    if (answer === 'blocked' && this.drafts.get(key) === 'blocked') await this.location.openSettings('app');
    await this.drafts.set(key, answer);
  }
}
