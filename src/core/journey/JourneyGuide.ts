import type { Lookup } from '../network/lookup';
import { Observable } from '../Observable';
import type { JourneyOption } from '../planning/types';
import type { RecordStore } from '../storage/RecordStore';
import { advanced, followable, started, type ActiveJourney } from './activeJourney';
import type { LiveDisplay, LiveFrame, LiveOutcome, StepRef } from './liveDisplay';

type Parts = {
  store: RecordStore;
  display: LiveDisplay;
  lookup: Lookup;
  toFrame: (journey: ActiveJourney, lookup: Lookup) => LiveFrame;
  now: () => number;
};

/** Runs the active journey. The stored journey is the truth, and the display is made to match it. */
export class JourneyGuide extends Observable<{ outcome: LiveOutcome | null }> {
  private showing: Promise<void>;

  constructor(private readonly parts: Parts) {
    super({ outcome: null });
    this.showing = parts.store.loaded;
    parts.display.onNextStep(this.next);
    void this.reconcile();
  }

  start = (option: JourneyOption): Promise<void> => {
    const journey = started(option, this.parts.now());
    this.set({ outcome: null });
    return this.change(() => journey, 'start');
  };

  next = (done: StepRef): Promise<void> => {
    const now = this.parts.now();
    return this.change((journey) => journey && advanced(journey, done, now), 'update');
  };

  end = (): Promise<void> => this.change(() => null, 'update');

  /** For launch and each return to the front: the system may have removed or kept a display. */
  reconcile = (): Promise<void> => this.show('update');

  private async change(
    toNext: (journey: ActiveJourney | null) => ActiveJourney | null,
    call: 'start' | 'update',
  ): Promise<void> {
    await Promise.all([this.parts.store.update('activeJourney', toNext), this.show(call)]);
  }

  /** One call at a time, each with the journey as it then stands, so a slow one undoes nothing. */
  private show(call: 'start' | 'update'): Promise<void> {
    const { store, display, lookup, toFrame } = this.parts;
    return (this.showing = this.showing
      .then(async () => {
        const journey = followable(store.getState().records.activeJourney, lookup);
        if (journey?.state !== 'running') return display.end();
        this.set({ outcome: await display[call](toFrame(journey, lookup)) });
      })
      .catch(() => this.set({ outcome: 'unsupported' })));
  }
}
