/** Both coordinates are in domain units. Dated charts use epoch days for `x`. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** A point whose `label` appears when the user touches the chart near it. */
export interface ChartReading extends ChartPoint {
  /** A function is called only on touch, which spares a long series its date formatting. */
  label: string | (() => string);
}

export interface AxisTick {
  value: number;
  /** A y tick without a label draws only its grid line. */
  label?: string;
  isEmphasized?: boolean;
}

export interface Axis {
  domain: [number, number];
  ticks: AxisTick[];
}

/** The plot's edges in points, and the scales from domain units to points. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
}
