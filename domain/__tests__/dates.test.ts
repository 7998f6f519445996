import { addMonths } from '@/domain/dates';

describe('addMonths', () => {
  it.each([
    ['2026-04', 1, '2026-05'],
    ['2026-11', 1, '2026-12'],
    ['2026-12', 1, '2027-01'],
    ['2026-01', -1, '2025-12'],
    ['2026-03', -27, '2023-12'],
  ])('moves %s by %d months to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});
