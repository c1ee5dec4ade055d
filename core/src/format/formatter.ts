import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';

export type Formatter = DateFormatter & QuantityFormatter;

export function createFormatter(languageTag: string, uses24HourClock: boolean): Formatter {
  return {
    ...createDateFormatter(languageTag, uses24HourClock),
    ...createQuantityFormatter(languageTag),
  };
}
