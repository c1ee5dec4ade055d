import { meanBy, minBy, sortBy } from 'es-toolkit';
import { getHorizontalGap, type Amount } from './tokens';

/**
 * Returns the columns from left to right, each from top to bottom. An amount joins the column whose
 * lowest amount it overlaps most, so a column can lean or bend with the package.
 */
export function groupIntoColumns(amounts: Amount[]): Amount[][] {
  const columns: { amounts: Amount[]; lowest: Amount }[] = [];
  for (const amount of sortBy(amounts, ['centerY'])) {
    const columnsAbove = columns.filter(
      ({ lowest }) =>
        getHorizontalGap(lowest, amount) < 0 &&
        amount.centerY - lowest.centerY > amount.box.height / 3,
    );
    const column = minBy(columnsAbove, ({ lowest }) =>
      Math.hypot(3 * (amount.centerX - lowest.centerX), amount.centerY - lowest.centerY),
    );
    if (column) {
      column.amounts.push(amount);
      column.lowest = amount;
    } else {
      columns.push({ amounts: [amount], lowest: amount });
    }
  }
  return sortBy(
    columns.map((column) => column.amounts),
    [(column) => meanBy(column, ({ centerX }) => centerX)],
  );
}
