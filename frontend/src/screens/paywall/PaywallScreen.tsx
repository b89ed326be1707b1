import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '@/components/PendingContent';
import {
  Button,
  Column,
  Notice,
  OutcomeNotice,
  Row,
  Screen,
  ScrollBody,
  Text,
  TopBar,
  useToast,
} from '@/components/ui';
import { usePlanStatus } from '@/hooks/usePlanStatus';
import { navigateBack } from '@/lib/navigation';
import type { Product } from '@/services/types';
import { useStores } from '@/store/StoresContext';
import { radius, space, useTheme } from '@/theme';

import { PlanBenefits } from './PlanBenefits';

function Price({ product }: { product: Product }) {
  const { t } = useTranslation();
  const borderColor = useTheme().colors.accent;
  return (
    <Row accessible isSpread style={[styles.price, { borderColor }]}>
      <Text variant="label" maxScale={1.3}>
        {t('plan.name')}
      </Text>
      <Text variant="meaning" maxScale={1.3}>
        {product.displayPrice}
        <Text
          variant="detail"
          color="secondary"
          maxScale={1.3}
        >{` / ${t(`plan.periods.${product.period}`)}`}</Text>
      </Text>
    </Row>
  );
}

function PurchaseTerms() {
  const { t } = useTranslation();
  return (
    <Column isCentered>
      <Text variant="detail" color="tertiary" isCentered>
        {t('plan.renewal')}
      </Text>
      <Text variant="detail" color="tertiary" isCentered>
        {t('plan.minors')}
      </Text>
      <Row gap="xl" isWrapping>
        <Button
          variant="link"
          label={t('legal.terms.title')}
          isCompact
          onPress={() => router.push('/terms')}
        />
        <Button
          variant="link"
          label={t('legal.privacy.title')}
          isCompact
          onPress={() => router.push('/privacy-policy')}
        />
      </Row>
    </Column>
  );
}

function PurchaseActions() {
  const { t } = useTranslation();
  const { plan, services } = useStores();
  const { isPending } = usePlanStatus();
  const productQuery = useQuery({
    queryKey: ['product'],
    queryFn: () => services.billing.getProduct(),
  });
  const transaction = useMutation({ mutationFn: (name: 'purchase' | 'restore') => plan[name]() });
  const product = productQuery.data?.status === 'active' ? productQuery.data.product : null;
  const isRunning = (name: string) => transaction.isPending && transaction.variables === name;

  function renderNotice() {
    if (transaction.isError) return <OutcomeNotice message={t('plan.failed')} />;
    if (isPending) {
      return (
        <OutcomeNotice
          icon="timer"
          hue="amber"
          title={t('plan.pending')}
          message={t('plan.pendingMessage')}
        />
      );
    }
    if (transaction.data === 'none') {
      return (
        <OutcomeNotice
          icon="info"
          hue="indigo"
          title={t('plan.noPurchases')}
          message={t('plan.noPurchasesMessage')}
        />
      );
    }
    if (product || productQuery.isPending) return null;
    return <Notice title={t('plan.unavailableTitle')} message={t('plan.unavailableMessage')} />;
  }

  return (
    <>
      {renderNotice()}
      {productQuery.isPending && <SkeletonBlock height={58} />}
      {product && !isPending && <Price product={product} />}
      {product ? (
        <Button
          label={t('plan.buy')}
          isBusy={isRunning('purchase')}
          isDisabled={isPending || isRunning('restore')}
          onPress={() => transaction.mutate('purchase')}
        />
      ) : (
        <Button
          variant="secondary"
          label={t(productQuery.isPending ? 'common.loading' : 'common.retry')}
          isBusy={productQuery.isFetching}
          onPress={() => void productQuery.refetch()}
        />
      )}
      <Button
        variant="link"
        label={t('plan.restore')}
        isCompact
        isBusy={isRunning('restore')}
        isDisabled={isRunning('purchase')}
        onPress={() => transaction.mutate('restore')}
      />
    </>
  );
}

/** Once the plan becomes active, returns to what the learner tapped. */
function useReturnOnUnlock(isActive: boolean): void {
  const { t } = useTranslation();
  const { subjectId } = useLocalSearchParams<{ subjectId?: string }>();
  const showToast = useToast();
  const [wasActive] = useState(isActive);
  const shouldReturn = useIsFocused() && isActive && !wasActive;

  useEffect(() => {
    if (!shouldReturn) return;
    showToast(t('plan.unlocked'));
    if (subjectId) router.replace(`/subject/${subjectId}`);
    else navigateBack();
  }, [shouldReturn, showToast, subjectId, t]);
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const { isActive, statusText } = usePlanStatus();
  useReturnOnUnlock(isActive);

  return (
    <Screen
      header={<TopBar icon="close" />}
      footer={
        isActive ? (
          <Notice icon="circle" hue="green" title={statusText} message={t('plan.manage')} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <ScrollBody>
        <PlanBenefits />
        <PurchaseTerms />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  price: {
    borderWidth: 2,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
});
