export const TEST_KINDS = ['raw_material', 'sample', 'dispatch'] as const;
export type TestKind = (typeof TEST_KINDS)[number];
