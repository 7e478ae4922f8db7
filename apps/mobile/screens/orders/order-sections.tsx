import { formatDay, formatInstant } from '@factory-ops/domain/common/days';
import { formatQuantity } from '@factory-ops/domain/common/decimal';
import type { Order } from '@factory-ops/domain/orders/schemas';
import { ORDER_STEPS } from '@factory-ops/domain/orders/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inset, Section } from '@/components/card';
import { Icon } from '@/components/icon';
import { Columns, Divider, Row, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress-bar';
import { Fact, ItemRow } from '@/components/rows';
import { Text } from '@/components/text';

const FIGURES = ['made', 'rejected', 'dispatched', 'pending'] as const;
const FIGURE_WIDTH = 90;

/** The steps taken, with who took them, and those still ahead. */
export function OrderStepper({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const taken = [
    { to: 'draft' as const, byName: order.createdByName, at: order.createdAt, reason: null },
    ...order.events,
  ];
  const eventOf = (status: string) => taken.find(({ to }) => to === status);
  const steps = order.status === 'cancelled' ? [...ORDER_STEPS.filter(eventOf), order.status] : ORDER_STEPS;
  return (
    <Section title={t('common.status')}>
      {steps.map((status) => {
        const event = eventOf(status);
        const cancelled = status === 'cancelled';
        return (
          <Row key={status} gap="md" align="flex-start">
            {event ? (
              <Icon name={cancelled ? 'cancel' : 'check-circle'} color={cancelled ? 'bad' : 'good'} />
            ) : (
              <Icon name="radio-button-unchecked" />
            )}
            <Stack grow gap="none">
              <Text
                variant={status === order.status ? 'strong' : 'body'}
                color={event ? 'text' : 'secondary'}
              >
                {t(`orders.status.${status}`)}
              </Text>
              {event && (
                <Text variant="meta">
                  {[formatInstant(event.at), event.byName, event.reason].filter(Boolean).join(' · ')}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </Section>
  );
}

export function OrderLines({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.detail.lines')}>
      {order.lines.map((line) => (
        <Inset key={line.id}>
          <Row align="flex-start">
            <Text grow variant="strong">
              {line.productName}
            </Text>
            <Text variant="strong">{formatQuantity(line.quantity, line.unit)}</Text>
          </Row>
          <ProgressBar label={t('orders.figures.made')} share={line.made / line.quantity} />
          <Columns minWidth={FIGURE_WIDTH} gap="sm">
            {FIGURES.map((figure) => (
              <Stack key={figure} gap="none">
                <Text variant="meta">{t(`orders.figures.${figure}`)}</Text>
                <Text>{formatQuantity(line[figure], line.unit)}</Text>
              </Stack>
            ))}
          </Columns>
          {line.specs.length > 0 && <Divider />}
          {line.specs.map(({ key, value }) => (
            <Fact key={key} label={key} value={value} />
          ))}
        </Inset>
      ))}
    </Section>
  );
}

export function OrderMaterials({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (order.materials.length === 0) return null;
  return (
    <Section title={t('orders.detail.materials')}>
      {order.materials.map((material) => (
        <Inset key={material.productId}>
          <Row wrap justify="space-between">
            <Text variant="strong">{material.productName}</Text>
            {material.shortage > 0 && (
              <Pill
                tone="bad"
                label={t('orders.detail.shortBy', {
                  quantity: formatQuantity(material.shortage, material.unit),
                })}
              />
            )}
          </Row>
          {(['need', 'issued', 'available'] as const).map((figure) => (
            <Fact
              key={figure}
              label={t(`orders.figures.${figure}`)}
              value={formatQuantity(material[figure], material.unit)}
            />
          ))}
        </Inset>
      ))}
    </Section>
  );
}

export function OrderDispatches({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (order.dispatches.length === 0) return null;
  return (
    <Section title={t('orders.detail.dispatches')}>
      {order.dispatches.map((dispatch) => (
        <Inset key={dispatch.id}>
          <ItemRow
            icon="local-shipping"
            title={dispatch.number}
            subtitle={[formatDay(dispatch.date), dispatch.siteName, dispatch.vehicle]
              .filter(Boolean)
              .join(' · ')}
            trailing={dispatch.voidedAt && <Pill tone="bad" label={t('orders.detail.voided')} />}
          />
          {dispatch.lines.map((line) => (
            <Fact
              key={line.lineId}
              label={line.productName}
              value={formatQuantity(line.quantity, line.unit)}
            />
          ))}
          <Fact label={t('common.reason')} value={dispatch.voidReason ?? dispatch.overrideReason} />
        </Inset>
      ))}
    </Section>
  );
}
