import { dayOf, daysBetween, formatDay } from '@factory-ops/domain/common/days';
import type { OrderSummary } from '@factory-ops/domain/orders/schemas';
import { isOverdue, type OrderStatus } from '@factory-ops/domain/orders/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/colors';

const TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'info',
  in_production: 'warning',
  quality_check: 'info',
  dispatched: 'good',
  closed: 'neutral',
  cancelled: 'bad',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`orders.status.${status}`)} tone={TONES[status]} />;
}

export function DueText({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(new Date());
  const due = t('orders.dueOn', { day: formatDay(order.dueDate) });
  if (!isOverdue(order, today)) return <Text variant="label">{due}</Text>;
  const late = t('orders.daysLate', { count: daysBetween(order.dueDate, today) });
  return <Text variant="label" color="bad">{`${due} · ${late}`}</Text>;
}
