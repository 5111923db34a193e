import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SelectableRow } from '../../../components/rows/SelectableRow';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/ServicesContext';
import { usePurchase } from '../hooks/usePurchase';

export function PurchaseForm(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  // Trial eligibility changes with a purchase, so products are not kept after the screen closes.
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
  const purchase = usePurchase();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products[0];

  if (productsQuery.isFetching) {
    return <Skeleton />;
  }
  if (!selectedProduct) {
    return (
      <Banner
        tone="danger"
        message={t('paywall.pricesFailed')}
        action={{ label: t('common.retry'), onPress: () => void productsQuery.refetch() }}
      />
    );
  }

  const { tier, displayPrice, isTrialEligible } = selectedProduct;
  const recurringPrice = t(`paywall.price.${tier}`, { price: displayPrice });
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('paywall.plan')}>
        {products.map((product) => (
          <SelectableRow
            key={product.id}
            role="radio"
            title={t(`paywall.price.${product.tier}`, { price: product.displayPrice })}
            subtitle={t(`subscription.tier.${product.tier}`)}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedProductId(product.id)}
          />
        ))}
      </RowGroup>
      {purchase.isError && <Banner tone="danger" message={t('paywall.purchaseFailed')} />}
      {purchase.data?.status === 'pending' && (
        <Banner tone="warning" icon="time" message={t('paywall.purchasePending')} />
      )}
      <Button
        label={t(isTrialEligible ? 'paywall.startTrial' : 'paywall.subscribe')}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(selectedProduct.id)}
      />
      <Text variant="caption" color="textMuted" className="text-center">
        {t(isTrialEligible ? 'paywall.trialTerms' : 'paywall.renewalTerms', { recurringPrice })}
      </Text>
    </>
  );
}
