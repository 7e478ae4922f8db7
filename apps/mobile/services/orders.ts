import type { Order, OrderCounts, OrderStep, OrderSummary } from '@factory-ops/domain/orders/schemas';
import type { OrderStatus } from '@factory-ops/domain/orders/status';

import type { ListReading, Reading } from '@/lib/readings';

import { type ReadOptions, useList, useRecord } from './reads';
import { post, remove } from './writes';

export const ORDERS = '/orders';

export type OrderFilters = {
  q?: string;
  status?: OrderStatus;
  customerId?: string;
  open?: 'true';
  overdue?: 'true';
};

export const useOrders = (filters: OrderFilters): ListReading<OrderSummary> =>
  useList(ORDERS, filters, { poll: true });

export const useOrderCounts = (customerId?: string): Reading<OrderCounts> =>
  useRecord(`${ORDERS}/counts`, { customerId }, { poll: true });

export const useOrder = (id: string | undefined, options?: ReadOptions): Reading<Order> =>
  useRecord(id && `${ORDERS}/${id}`, undefined, options);

export const useNextOrderNumber = (): string | undefined =>
  useRecord<{ number: string }>(`${ORDERS}/next-number`).data?.number;

export const stepOrder = (id: string, step: OrderStep): Promise<Order> =>
  post(`${ORDERS}/${id}/status`, step);

export const deleteOrder = (id: string, writeId: string): Promise<null> => remove(`${ORDERS}/${id}`, writeId);
