import type { Services } from '@/services/services';

export function DevPanel(_props: { services: Services }): null {
  return null;
}
