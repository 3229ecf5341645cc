import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { RequestProgress } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { useRequest } from '@/hooks/use-request';
import type { Offer } from '@/lib/billing/billing';
import { showToast } from '@/lib/toast';

export type ProFeature = 'grades' | 'study' | 'scan';

interface Props {
  /** The Pro screen that it stands in for. */
  feature?: ProFeature;
  onPurchased?: () => void;
}

export function Paywall({ feature, onPurchased }: Props): ReactNode {
  const { t } = useTranslation();
  const { account, billing } = useAccount();
  const request = useRequest({ offline: t('plans.offline'), other: t('plans.failed') });

  const buy = ({ productId, tier }: Offer): void =>
    request.run(async () => {
      const outcome = await billing.purchase(productId);
      showToast({ text: t(`plans.${outcome}`, { tier: t(`plans.tier.${tier}`) }) });
      if (outcome === 'purchased') onPurchased?.();
    });
  const restore = (): void =>
    request.run(async () => {
      const tier = await billing.restore();
      showToast({
        text:
          tier === 'free'
            ? t('plans.nothingToRestore')
            : t('plans.restored', { tier: t(`plans.tier.${tier}`) }),
      });
    });

  return (
    <Page
      leave="close"
      title={feature ? t(`plans.needed.${feature}`) : t('plans.title')}
      subtitle={t('plans.current', { tier: t(`plans.tier.${billing.status()}`) })}
      footer={(request.busy || request.failure) && <RequestProgress request={request} />}
    >
      <StyledText tone="quiet">{t('plans.noMoney')}</StyledText>
      {(['pro', 'family'] as const).map((tier) => {
        const offers = billing.offers().filter((offer) => offer.tier === tier);
        const forThisRole = offers.some(({ buyer }) => buyer === account.role);
        return (
          <Card key={tier} look={forThisRole ? 'tinted' : 'paper'} gap="medium">
            <StyledText role="heading" size="section">
              {t(`plans.tier.${tier}`)}
            </StyledText>
            <StyledText>{t(`plans.includes.${tier}`)}</StyledText>
            {!forThisRole && <StyledText tone="quiet">{t(`plans.otherRole.${tier}`)}</StyledText>}
            <Inline>
              {offers.map((offer) => (
                <Stack key={offer.productId} fill>
                  <Button
                    look={forThisRole ? 'filled' : 'outlined'}
                    disabled={!forThisRole}
                    label={t(`plans.${offer.period}`, { tier: t(`plans.tier.${tier}`) })}
                    onPress={() => buy(offer)}
                  />
                </Stack>
              ))}
            </Inline>
          </Card>
        );
      })}
      <Stack gap="tight">
        <Button look="plain" label={t('plans.restore')} onPress={restore} />
        {account.purchased !== 'free' && (
          <Button
            look="plain"
            label={t('plans.unsubscribe')}
            onPress={() => request.run(billing.unsubscribe)}
          />
        )}
      </Stack>
    </Page>
  );
}

/** Shows the paywall in place of a Pro screen, until the plan includes it. */
export function ProOnly({
  feature,
  children,
}: Pick<Props, 'feature'> & { children: ReactNode }): ReactNode {
  return useAccount().allowance.pro ? children : <Paywall feature={feature} />;
}
