import { partition } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { findQuantities, type Quantity } from './quantities';
import { findTerms, normalizeText, type TermKind, type TextRange } from './vocabulary';

/** The position of part of the text of `box`, in pixels. */
export interface Span {
  box: TextBox;
  left: number;
  right: number;
  centerX: number;
  centerY: number;
}

export type Term = Span & { kind: TermKind };
export type Amount = Span & Quantity;

export interface Tokens {
  terms: Term[];
  /** Excludes percentages. */
  amounts: Amount[];
  percentages: Amount[];
}

const MIN_AMOUNT_CONFIDENCE = 0.6;

/** OCR gives no character positions, so this assumes that all characters are equally wide. */
function locateRange(box: TextBox, textLength: number, { start, end }: TextRange): Span {
  const left = box.centerX + box.width * (start / textLength - 0.5);
  const right = box.centerX + box.width * (end / textLength - 0.5);
  const centerX = (left + right) / 2;
  const offsetX = centerX - box.centerX;
  const centerY =
    box.centerY + offsetX * Math.sin(box.angle) + box.bend * ((2 * offsetX) / box.width) ** 2;
  return { box, left, right, centerX, centerY };
}

function blankRange(text: string, { start, end }: TextRange): string {
  return text.slice(0, start).padEnd(end) + text.slice(end);
}

function tokenizeBox(box: TextBox): Tokens {
  const text = normalizeText(box.text);
  const terms = findTerms(text);
  // Blanking the terms separates "fatog" into a term and "og".
  const quantities =
    box.confidence >= MIN_AMOUNT_CONFIDENCE ? findQuantities(terms.reduce(blankRange, text)) : [];
  const [percentages, amounts] = partition(
    quantities.map(({ digits, unit, ...range }) => ({
      digits,
      unit,
      ...locateRange(box, text.length, range),
    })),
    ({ unit }) => unit === 'percent',
  );
  return {
    terms: terms.map(({ kind, ...range }) => ({ kind, ...locateRange(box, text.length, range) })),
    amounts,
    percentages,
  };
}

export function tokenizeBoxes(boxes: TextBox[]): Tokens {
  const tokens = boxes.map(tokenizeBox);
  return {
    terms: tokens.flatMap(({ terms }) => terms),
    amounts: tokens.flatMap(({ amounts }) => amounts),
    percentages: tokens.flatMap(({ percentages }) => percentages),
  };
}

export function getMeanHeight(first: Span, second: Span): number {
  return (first.box.height + second.box.height) / 2;
}

export function isOnNextLine(upper: Span, lower: Span): boolean {
  const lineOffset = (lower.centerY - upper.centerY) / getMeanHeight(upper, lower);
  return lineOffset > 0.4 && lineOffset < 1.6 && getHorizontalGap(upper, lower) < 0.5;
}

/** Returns the gap in line heights. It is negative if the spans overlap horizontally. */
export function getHorizontalGap(first: Span, second: Span): number {
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  return gap / getMeanHeight(first, second);
}
