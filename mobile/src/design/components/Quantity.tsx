import type { QuantityPart } from '@weektide/core/format/quantityFormatter';
import { Fragment, type ReactElement } from 'react';
import type { TextVariant } from '../tokens';
import { AppText } from './AppText';

/** A large number followed by a small unit. */
export function Quantity({
  parts,
  variant = 'title',
}: {
  parts: readonly QuantityPart[];
  variant?: TextVariant;
}): ReactElement {
  return (
    <AppText variant={variant}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index === 0 ? value : ` ${value}`}
          <AppText
            variant={variant === 'figure' ? 'body' : 'caption'}
            color="textSecondary"
            style={{ lineHeight: undefined }}
          >
            {` ${unit}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
