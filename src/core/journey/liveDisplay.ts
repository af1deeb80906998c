/** Names one step of one run of a journey, so that a late or repeated tap can be told apart. */
export type StepRef = { journeyKey: string; stepIndex: number };

/** What the lock screen and the watch show for one step. All text arrives already worded. */
export type LiveFrame = StepRef & {
  /** "Victoria line": the one being ridden or changed to. */
  title: string;
  /** "Northbound train to Walthamstow Central". */
  direction: string;
  /** "Platform 3", where known. */
  platform: string | null;
  /** "Change at Euston to the Northern line", or "Get off at Angel". */
  nextChange: string;
  /** "Arrives about 14:32": stays true where no countdown ticks. */
  arrival: string;
  colour: string;
  /** The countdown's two ends, in milliseconds since the epoch. */
  startsAt: number;
  endsAt: number;
  words: { nextStep: string; arriving: string; channel: string };
};

export type LiveOutcome = 'shown' | 'denied' | 'unsupported';

export interface LiveDisplay {
  /** Asks for permission where needed, and replaces anything already on display. */
  start(frame: LiveFrame): Promise<LiveOutcome>;
  /** Shows this frame alone, also after a restart. Never asks for permission. */
  update(frame: LiveFrame): Promise<LiveOutcome>;
  /** Removes every display of this app, those left by an earlier launch included. */
  end(): Promise<void>;
  /** Call once, at start-up: a tap on "Next step" can wake the app with no screen. */
  onNextStep(listener: (step: StepRef) => Promise<void>): void;
}
