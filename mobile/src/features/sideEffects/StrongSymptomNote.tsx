import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';

export function StrongSymptomNote(): ReactElement {
  return (
    <Banner message="Contact your prescriber if it is severe or does not pass. In an emergency, get help at once." />
  );
}
