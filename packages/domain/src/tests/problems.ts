export const testProblems = {
  no_readings: 'Enter at least one reading',
  reading_missing: 'Enter a reading for {{param}}',
  unknown_param: 'This product has no testing parameter named {{param}}',
  not_ok_or_not_ok: '{{param}} takes OK (1) or Not OK (0)',
  retest_differs: 'A retest must be of the same kind, product and batch',
  product_not_on_order: 'This product is not on the order',
  test_already_void: 'This result is already void',
} as const;
