import { useState, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Chip } from '@/design/components/Chip';
import { Row } from '@/design/components/Row';
import { createHttpClient } from '@/services/api/httpClient';
import type { Services } from '@/services/services';
import { readSecureValue } from '@/services/session/credentials';
import { ENTITLEMENT_PRESETS, type EntitlementPreset } from '../billing/entitlementPresets';
import { simulateForeground } from './simulatedForeground';

async function requestPreset(services: Services, preset: EntitlementPreset): Promise<void> {
  const credentials = await readSecureValue(services.secureStore, 'credentials');
  if (!credentials) throw new Error('No account is signed in');
  const headers = { Authorization: `Bearer ${credentials.token}` };
  await createHttpClient(services).put('/dev/entitlement', { preset }, { headers });
  // The app reads its account again on foreground.
  simulateForeground();
}

interface EntitlementCardProps {
  services: Services;
  onApplied: () => void;
}

export function EntitlementCard({ services, onApplied }: EntitlementCardProps): ReactElement {
  const [errorText, setErrorText] = useState<string>();

  function selectPreset(preset: EntitlementPreset): void {
    requestPreset(services, preset).then(onApplied, (error: unknown) =>
      setErrorText(String(error)),
    );
  }

  return (
    <Card>
      <CardHeader title="Entitlement" subtitle="Changes the signed-in account on the dev server." />
      <Row isWrapping>
        {ENTITLEMENT_PRESETS.map(({ name, label }) => (
          <Chip key={name} label={label} onPress={() => selectPreset(name)} />
        ))}
      </Row>
      {errorText ? <Banner tone="error" message={errorText} /> : null}
    </Card>
  );
}
