import { getFormatters } from '@/utils/formatters';

const english = getFormatters('en');
const german = getFormatters('de');

describe('formatEuros', () => {
  it('omits the cents of a whole amount', () => {
    expect(english.formatEuros(5500)).toBe('€55');
  });

  it('uses German separators and symbol position', () => {
    expect(german.formatEuros(123_450)).toBe('1.234,50\u00a0€');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-04-24', '2027-04-24', '24 Apr 2027'],
    ['2027-04-24', '2027-04-25', '24–25 Apr 2027'],
    ['2027-04-30', '2027-05-02', '30 Apr – 2 May 2027'],
    ['2027-12-31', '2028-01-01', '31 Dec 2027 – 1 Jan 2028'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(english.formatDateRange(startDate, endDate, 'date')).toBe(expected);
  });

  it('writes German days as ordinals', () => {
    expect(german.formatDateRange('2027-05-01', '2027-05-02')).toBe('1.–2. Mai');
  });
});
