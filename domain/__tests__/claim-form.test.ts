import { parseBirthDate } from '@/domain/claim-form';

const TODAY = '2027-01-10';

describe('parseBirthDate', () => {
  it.each([
    ['02', '04', '1990'],
    ['2', '4', '1990'],
    [' 2.', '4. ', '1990 '],
  ])('reads "%s" "%s" "%s" as 2 April 1990', (day, month, year) => {
    expect(parseBirthDate({ day, month, year }, TODAY)).toEqual({ birthDate: '1990-04-02' });
  });

  it.each([
    ['31', '2', '1990', 'dateInvalid'],
    ['29', '2', '1990', 'dateInvalid'],
    ['4', '13', '1990', 'dateInvalid'],
    ['2', '4', '90', 'dateIncomplete'],
    ['', '4', '1990', 'dateIncomplete'],
    ['11', '1', '2027', 'dateInFuture'],
  ])('refuses "%s" "%s" "%s" as %s', (day, month, year, errorKey) => {
    expect(parseBirthDate({ day, month, year }, TODAY)).toEqual({ errorKey });
  });
});
