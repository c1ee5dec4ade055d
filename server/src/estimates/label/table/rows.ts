import { memoize, minBy, sumBy } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { estimateSlope } from './slope';
import {
  getHorizontalGap,
  getMeanHeight,
  isOnNextLine,
  type Amount,
  type Span,
  type Term,
} from './tokens';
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

type SlopeGetter = (span: Span) => number;

const MAX_ROW_DISTANCE = 0.6;
const MAX_INLINE_GAP = 1.5;
const COST_PER_HORIZONTAL_GAP = 0.02;
/** Above 1, so that a single row cannot justify a shift. */
const COST_PER_COLUMN_SHIFT = 1.1;
const COLUMN_SHIFTS = [0, -0.15, 0.15, -0.3, 0.3, -0.45, 0.45, -0.6, 0.6];

function listRowCandidates(amount: Amount, anchors: Term[], getSlope: SlopeGetter): RowCandidate[] {
  const anchorsToLeft = anchors.filter((anchor) => anchor.centerX < amount.left);
  const sameBoxAnchors = anchorsToLeft.filter((anchor) => anchor.box === amount.box);
  return (sameBoxAnchors.length > 0 ? sameBoxAnchors : anchorsToLeft).map((anchor) => {
    // The mean of the slopes at both ends is exact for a row that bends as a parabola.
    const slope = (getSlope(anchor) + getSlope(amount)) / 2;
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
  const isAnchorName = !('digits' in anchor);
  const isAdjacent = anchor.box === amount.box || horizontalGap < MAX_INLINE_GAP;
  return {
    ...amount,
    kind: anchor.kind,
    rowDistance: getRowDistance(best),
    isInline: isAdjacent && isAnchorName,
  };
}

/** A curved package displaces a whole column, so this picks the one shift that fits all its rows. */
function alignColumn(column: Amount[], anchors: Term[], getSlope: SlopeGetter): Cell[] {
  const entries = column.map((amount) => ({
    amount,
    candidates: listRowCandidates(amount, anchors, getSlope),
  }));
  const alignments = COLUMN_SHIFTS.map((shift) => {
    const cells = entries.map(({ amount, candidates }) => buildCell(amount, candidates, shift));
    return {
      cells,
      cost: sumBy(cells, (cell) => cell.rowDistance) + COST_PER_COLUMN_SHIFT * Math.abs(shift),
    };
  });
  return minBy(alignments, ({ cost }) => cost)?.cells ?? [];
}

/** A tabular Nutrition Facts panel can print the number alone, under "Calories". */
function assignStackedEnergy(cell: Cell, terms: Term[]): Cell {
  const isUnnamedNumber = cell.kind === null && cell.box.text === cell.digits;
  const isUnderEnergy = terms.some((term) => term.kind === 'energy' && isOnNextLine(term, cell));
  return isUnnamedNumber && isUnderEnergy ? { ...cell, kind: 'energy' } : cell;
}

/** `columns` run from left to right, and the cells of each are anchors for the next. */
export function assignRows(columns: Amount[][], terms: Term[], boxes: TextBox[]): Cell[][] {
  const getSlope = memoize((span: Span) => estimateSlope(boxes, span));
  const anchors = [...terms];
  return columns.map((column) => {
    const cells = alignColumn(column, anchors, getSlope);
    anchors.push(...cells.flatMap(({ kind, ...cell }) => (kind ? [{ ...cell, kind }] : [])));
    return cells.map((cell) => assignStackedEnergy(cell, terms));
  });
}
