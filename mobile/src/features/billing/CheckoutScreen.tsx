import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { HeroScreen } from '@/design/components/HeroScreen';
import { useTheme } from '@/design/theme';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useEntitlement } from '@/services/account/useAccount';
import { useBilling } from '@/services/billing/useBilling';
import { LegalLinks } from '../common/LegalLinks';
import { AccessOptionRow } from './AccessOptionRow';
import { buildPlanOptions, TRIAL_OPTION, type AccessOption } from './accessOptions';
import { PaywallHero } from './PaywallHero';
import { useAppStore } from './useAppStore';
import { useCheckout } from './useCheckout';

export function CheckoutScreen(): ReactElement {
  const { colors } = useTheme();
  const { storeName } = useAppStore();
  const { getOffers } = useBilling();
  const { runAction, runningAction, failure } = useCheckout();
  const canStartTrial = useEntitlement() === 'none';
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: getOffers, gcTime: 0 });
  const [selectedId, setSelectedId] = useState<AccessOption['id']>(
    canStartTrial ? 'trial' : 'yearly',
  );
  // `Banner` announces only errors.
  useAnnouncement(failure?.tone === 'error' ? undefined : failure?.message);

  const planOptions = buildPlanOptions(offersQuery.data ?? [], storeName);
  const options = canStartTrial ? [TRIAL_OPTION, ...planOptions] : planOptions;
  const selectedOption = options.find(({ id }) => id === selectedId) ?? options[0];

  const footer = (
    <>
      {failure && <Banner {...failure} />}
      {selectedOption && (
        <Button
          label={selectedOption.buttonLabel}
          isLoading={runningAction !== null && runningAction !== 'restore'}
          onPress={() => runAction(selectedOption.id)}
        />
      )}
    </>
  );

  const missingPricesNotice = offersQuery.isFetching ? (
    <ActivityIndicator accessible accessibilityLabel="Loading prices" color={colors.primary} />
  ) : (
    <Banner
      tone="warning"
      message={`Couldn't load prices from ${storeName}.`}
      action={{ label: 'Try again', onPress: () => void offersQuery.refetch() }}
    />
  );

  return (
    <HeroScreen hero={<PaywallHero />} footer={footer}>
      <Card>
        {options.map((option) => (
          <AccessOptionRow
            key={option.id}
            option={option}
            isChecked={option === selectedOption}
            onPress={() => setSelectedId(option.id)}
          />
        ))}
        {planOptions.length === 0 && missingPricesNotice}
        {selectedOption && <Caption align="center">{selectedOption.terms}</Caption>}
        <Button
          label="Restore purchases"
          variant="tonal"
          isCompact
          isLoading={runningAction === 'restore'}
          onPress={() => runAction('restore')}
        />
        <LegalLinks />
        <Caption align="center">Reading and exporting your history is always free.</Caption>
      </Card>
    </HeroScreen>
  );
}
