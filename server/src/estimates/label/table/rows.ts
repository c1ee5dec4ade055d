import { minBy, sumBy } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { getAspectRatio } from '../ocr/rectangle';
import { getHorizontalGap, getMeanHeight, type Amount, type Span, type Term } from './tokens';
import type { TermKind } from './vocabulary';

export interface Cell extends Amount {
  /** The kind of the term that names the row, or null if no term is aligned with the amount. */
  kind: TermKind | null;
  /** The vertical distance from that row, in line heights. */
  rowDistance: number;
  /** Whether the amount directly follows its term, as in "Protein 3g". */
  isInline: boolean;
}

/** A term, or a cell that already has a row, to the left of an amount. Distances are in line heights. */
interface RowCandidate {
  anchor: Term;
  verticalOffset: number;
  horizontalGap: number;
}

const MAX_ROW_DISTANCE = 0.6;
const MAX_INLINE_GAP = 1.5;
const COST_PER_HORIZONTAL_GAP = 0.02;
const COLUMN_SHIFTS = [0, -0.15, 0.15, -0.3, 0.3, -0.45, 0.45, -0.6, 0.6];
const MIN_BASELINE_ASPECT_RATIO = 2.5;

/** Returns the mean slope of the text lines, weighted towards long ones near `span`. */
function estimateSlope(boxes: TextBox[], span: Span): number {
  const lines = boxes.filter((box) => getAspectRatio(box) >= MIN_BASELINE_ASPECT_RATIO);
  if (lines.length === 0) return 0;
  const getWeight = (line: TextBox): number =>
    (line.width /
      Math.hypot(line.centerX - span.centerX, line.centerY - span.centerY, line.width)) **
    2;
  return sumBy(lines, (line) => getWeight(line) * Math.sin(line.angle)) / sumBy(lines, getWeight);
}

function listRowCandidates(amount: Amount, anchors: Term[], slope: number): RowCandidate[] {
  const anchorsToLeft = anchors.filter((anchor) => anchor.centerX < amount.left);
  const sameBoxAnchors = anchorsToLeft.filter((anchor) => anchor.box === amount.box);
  return (sameBoxAnchors.length > 0 ? sameBoxAnchors : anchorsToLeft).map((anchor) => {
    const expectedY = anchor.centerY + slope * (amount.centerX - anchor.centerX);
    return {
      anchor,
      verticalOffset: (amount.centerY - expectedY) / getMeanHeight(anchor, amount),
      horizontalGap: getHorizontalGap(anchor, amount),
    };
  });
}

function buildCell(amount: Amount, candidates: RowCandidate[], columnShift: number): Cell {
  const getRowDistance = ({ anchor, verticalOffset }: RowCandidate): number =>
    anchor.box === amount.box ? 0 : Math.abs(verticalOffset - columnShift);
  const best = minBy(
    candidates.filter((candidate) => getRowDistance(candidate) < MAX_ROW_DISTANCE),
    (candidate) => getRowDistance(candidate) + COST_PER_HORIZONTAL_GAP * candidate.horizontalGap,
  );
  if (!best) return { ...amount, kind: null, rowDistance: MAX_ROW_DISTANCE, isInline: false };

  const { anchor, horizontalGap } = best;
  const isAdjacent = anchor.box === amount.box || horizontalGap < MAX_INLINE_GAP;
  return {
    ...amount,
    kind: anchor.kind,
    rowDistance: getRowDistance(best),
    isInline: isAdjacent && !('digits' in anchor),
  };
}

/** A curved package displaces a whole column, so this picks the one shift that fits all its rows. */
function alignColumn(column: Amount[], anchors: Term[], boxes: TextBox[]): Cell[] {
  const entries = column.map((amount) => ({
    amount,
    candidates: listRowCandidates(amount, anchors, estimateSlope(boxes, amount)),
  }));
  const alignments = COLUMN_SHIFTS.map((shift) => {
    const cells = entries.map(({ amount, candidates }) => buildCell(amount, candidates, shift));
    return { cells, cost: sumBy(cells, (cell) => cell.rowDistance) + 1.1 * Math.abs(shift) };
  });
  return minBy(alignments, ({ cost }) => cost)?.cells ?? [];
}

/** `columns` run from left to right, and the cells of each are anchors for the next. */
export function assignRows(columns: Amount[][], terms: Term[], boxes: TextBox[]): Cell[][] {
  const anchors = [...terms];
  return columns.map((column) => {
    const cells = alignColumn(column, anchors, boxes);
    anchors.push(...cells.flatMap(({ kind, ...cell }) => (kind ? [{ ...cell, kind }] : [])));
    return cells;
  });
}
