import { idParams, pageOf } from '@factory-ops/domain/common/schemas';
import {
  batch,
  batchQuery,
  batchTrace,
  historyQuery,
  levelHistory,
  levelParams,
  levelQuery,
  limits,
  movement,
  movementQuery,
  newCount,
  newMovement,
  newTransfer,
  siteFilter,
  stockLevel,
  stockSummary,
  toBuyItem,
  transfer,
  withReason,
} from '@factory-ops/domain/stock/schemas';

import { getBatch, listBatches } from './batches';
import { releaseBatch } from './holds';
import { getLevel, getLevelHistory, listLevels, listRecentLevels, setLimits, summarizeStock } from './levels';
import { getMovement, getTransfer, listMovements } from './queries';
import { createCount, createMovement, createTransfer, reverseMovement } from './service';
import { listToBuy } from './to-buy';
import { traceBatch } from './trace';
import { resource } from '../../platform/http/resource';
import { read, write } from '../../platform/http/routes';

const needs = 'stock.read';

const levelRoutes = [
  read({
    path: '/stock',
    summary: 'List the levels by product and site',
    needs,
    query: levelQuery,
    answer: pageOf(stockLevel),
    handle: (context, { query }) => listLevels(context, query),
  }),
  read({
    path: '/stock/summary',
    summary: 'Count the levels that are low, over or partly on hold',
    needs,
    query: siteFilter,
    answer: stockSummary,
    handle: (context, { query }) => summarizeStock(context, query.siteId),
  }),
  read({
    path: '/stock/recent',
    summary: 'List the levels that moved last',
    needs,
    answer: pageOf(stockLevel),
    handle: listRecentLevels,
  }),
  read({
    path: '/stock/to-buy',
    summary: 'List what open orders are short of and what is below its min',
    needs,
    answer: pageOf(toBuyItem),
    handle: async (context) => ({ items: await listToBuy(context), nextCursor: null }),
  }),
  read({
    path: '/stock/:id',
    summary: 'Read one level, by {productId}_{siteId}',
    needs,
    params: levelParams,
    answer: stockLevel,
    handle: (context, { params }) => getLevel(context, params.id),
  }),
  read({
    path: '/stock/:id/history',
    summary: 'Read a level at the end of each day',
    needs,
    params: levelParams,
    query: historyQuery,
    answer: levelHistory,
    handle: (context, { params, query }) => getLevelHistory(context, params.id, query.days),
  }),
  write({
    method: 'PUT',
    path: '/stock/:id',
    summary: 'Set the min and max of a level',
    needs: 'stock.manage',
    params: levelParams,
    body: limits,
    apply: (context, { params, body }) => setLimits(context, params.id, body),
    answer: stockLevel,
    readBack: (context, { params }) => getLevel(context, params.id),
  }),
];

const movementRoutes = [
  ...resource({
    path: '/stock/movements',
    noun: 'stock movement',
    record: movement,
    list: { needs, query: movementQuery, run: listMovements },
    get: { needs, run: getMovement },
    create: { needs: 'stock.post', body: newMovement, run: createMovement },
  }),
  ...resource({
    path: '/stock/transfers',
    noun: 'transfer',
    record: transfer,
    get: { needs, run: getTransfer },
    create: { needs: 'stock.post', body: newTransfer, run: createTransfer },
  }),
  write({
    method: 'POST',
    path: '/stock/counts',
    summary: 'Adjust a level to what was counted',
    needs: 'stock.post',
    body: newCount,
    apply: (context, { body }) => createCount(context, body),
    answer: movement,
    readBack: (context, { body }) => getMovement(context, body.id),
  }),
  write({
    method: 'POST',
    path: '/stock/movements/:id/reverse',
    summary: 'Reverse a movement or a transfer',
    needs: 'stock.post',
    params: idParams,
    body: withReason,
    apply: (context, { params, body }) => reverseMovement(context, params.id, body),
    answer: movement,
    readBack: (context, { body }) => getMovement(context, body.id),
  }),
];

const batchRoutes = [
  read({
    path: '/stock/batches',
    summary: 'List each batch',
    needs,
    query: batchQuery,
    answer: pageOf(batch),
    handle: (context, { query }) => listBatches(context, query),
  }),
  read({
    path: '/stock/batches/:id',
    summary: 'Read one batch',
    needs,
    params: idParams,
    answer: batch,
    handle: (context, { params }) => getBatch(context, params.id),
  }),
  read({
    path: '/stock/batches/:id/trace',
    summary: 'Trace a batch back to suppliers and on to customers',
    needs,
    params: idParams,
    answer: batchTrace,
    handle: (context, { params }) => traceBatch(context, params.id),
  }),
  write({
    method: 'POST',
    path: '/stock/batches/:id/release',
    summary: 'Release a batch that is on hold',
    needs: 'tests.manage',
    params: idParams,
    body: withReason,
    apply: async (context, { params, body }) =>
      releaseBatch(context, await getBatch(context, params.id), body.reason),
    answer: batch,
    readBack: (context, { params }) => getBatch(context, params.id),
  }),
];

export const stockRoutes = [...levelRoutes, ...movementRoutes, ...batchRoutes];
