import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';

interface StepperProps {
  /** Completes the buttons' labels: "Smaller portion", "Larger portion". */
  noun: string;
  /** An undefined value disables its button. */
  smallerValue?: number;
  largerValue?: number;
  onChange: (value: number) => void;
  children: ReactNode;
}

export function Stepper({
  noun,
  smallerValue,
  largerValue,
  onChange,
  children,
}: StepperProps): ReactElement {
  function renderButton(icon: typeof Plus, label: string, value?: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        fill="primaryTint"
        isDisabled={value === undefined}
        onPress={() => value !== undefined && onChange(value)}
      />
    );
  }

  return (
    <Row>
      {renderButton(Minus, `Smaller ${noun}`, smallerValue)}
      {children}
      {renderButton(Plus, `Larger ${noun}`, largerValue)}
    </Row>
  );
}
