/** A function that runs on the UI thread, and so starts with the `'worklet'` directive. */
export type FormatWorklet = (value: number) => string;

export interface RulerScale {
  min: number;
  max: number;
  /** The difference in value between adjacent ticks. */
  step: number;
  /** The parts of the large readout. `characterCount` is a part's width, in digits. */
  readout: { unit: string; characterCount: number; formatValue: FormatWorklet }[];
  ticksPerLabel: number;
  formatLabel: FormatWorklet;
}

export const TICK_SPACING = 11;
