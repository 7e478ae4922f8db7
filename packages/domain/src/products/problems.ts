export const productProblems = {
  product_code_taken: 'Another product has this code',
  product_in_use:
    'This product is used in orders, stock or tests, so it cannot be deleted. Archive it instead',
  unit_in_use: 'The unit cannot change once stock, an order or a recipe uses it',
  recipe_uses_itself: 'A product cannot be its own material',
} as const;
