import type { LiveDisplay, LiveFrame, LiveOutcome, StepRef } from '../core/journey/liveDisplay';

/** The stand-in for a lock screen. */
export class RecordingDisplay implements LiveDisplay {
  calls: ('start' | 'update' | 'end')[] = [];
  frame: LiveFrame | null = null;
  outcome: LiveOutcome = 'shown';
  pressNext: (step: StepRef) => Promise<void> = async () => {};

  start = (frame: LiveFrame): Promise<LiveOutcome> => this.record('start', frame);

  update = (frame: LiveFrame): Promise<LiveOutcome> => this.record('update', frame);

  end = async (): Promise<void> => void (await this.record('end', null));

  onNextStep(listener: (step: StepRef) => Promise<void>): void {
    this.pressNext = listener;
  }

  private async record(
    call: 'start' | 'update' | 'end',
    frame: LiveFrame | null,
  ): Promise<LiveOutcome> {
    this.calls.push(call);
    this.frame = this.outcome === 'shown' ? frame : null;
    return this.outcome;
  }
}
