import { expect, test } from 'vitest';
import { formatProductName, formatServingLabel } from './productText';

test.each([
  ["BAKER'S OAT BAR", 'ACME', "Baker's Oat Bar (Acme)"],
  ['MINT CHOCOLATE BARS, MINT', '', 'Mint Chocolate Bars'],
  ['CHOCOLATE BARS, MINT', '', 'Chocolate Bars, Mint'],
  ['Acme BBQ sauce', 'ACME', 'Acme BBQ sauce'],
  ['', 'Acme', 'Acme'],
])('names %j of brand %j as %j', (description, brand, expected) => {
  expect(formatProductName(description, brand)).toBe(expected);
});

test.each([
  ['1 BAR (50 g)', '1 bar'],
  ['14 g (1 Tbsp)', '1 tbsp'],
  ['5 PIECES | ABOUT', '5 pieces'],
  ['2 ONZ', '2 oz'],
  ['8 OZA (240 ml)', '8 fl oz'],
  ['30g', '1 serving'],
  ['Amount per serving', '1 serving'],
])('labels the serving %j as %j', (servingText, expected) => {
  expect(formatServingLabel(servingText)).toBe(expected);
});
