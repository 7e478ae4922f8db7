import Big from 'big.js';

import type { OrderMaterial } from './schemas';
import { QUANTITY_PLACES, subtract } from '../common/decimal';
import type { Recipe } from '../products/schemas';

/** `quantity` of the material makes `per` units. `unused` was issued to the order by hand and is still at the line. */
export interface RecipePart {
  productId: string;
  quantity: number;
  per: number;
  unused: number;
}

export interface MaterialAmount {
  productId: string;
  quantity: number;
}

export type NamedRecipePart = RecipePart & { productName: string; unit: string };

/** The recipe that was copied to a line. */
export function recipeOfLine(materials: readonly OrderMaterial[], lineId: string): NamedRecipePart[] {
  return materials.flatMap(({ productId, productName, unit, unused, uses }) =>
    uses
      .filter((use) => use.lineId === lineId)
      .map(({ quantity, per }) => ({ productId, productName, unit, unused, quantity, per })),
  );
}

export function recipeOfProduct(recipe: Recipe | null): NamedRecipePart[] {
  return recipe?.materials.map((material) => ({ ...material, per: recipe.per, unused: 0 })) ?? [];
}

/** Rounded up, so that a recipe never asks for less than it takes. */
export function needFor(units: number, { quantity, per }: Pick<RecipePart, 'quantity' | 'per'>): number {
  return Big(units).times(quantity).div(per).round(QUANTITY_PLACES, Big.roundUp).toNumber();
}

/** What to take from stock for `units`, good and rejected together. */
export function suggestedIssue(units: number, part: RecipePart): number {
  return Math.max(0, subtract(needFor(units, part), part.unused));
}

/**
 * What an entry takes from stock, and what it uses up of the material issued by hand. `corrected`, where
 * given, is the whole list: a material that it leaves out is not taken.
 */
export function materialUse(
  units: number,
  recipe: readonly RecipePart[],
  corrected?: readonly MaterialAmount[],
): (MaterialAmount & { fromIssued: number })[] {
  const inRecipe = recipe.map((part) => {
    const quantity = corrected
      ? (corrected.find(({ productId }) => productId === part.productId)?.quantity ?? 0)
      : suggestedIssue(units, part);
    const uncovered = Math.max(0, subtract(needFor(units, part), quantity));
    return { productId: part.productId, quantity, fromIssued: Math.min(part.unused, uncovered) };
  });
  const extra = (corrected ?? [])
    .filter((material) => !recipe.some(({ productId }) => productId === material.productId))
    .map((material) => ({ ...material, fromIssued: 0 }));
  return [...inRecipe, ...extra].filter((use) => use.quantity > 0 || use.fromIssued > 0);
}
