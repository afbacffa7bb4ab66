import { formatSignedAmount, getCurrencySymbol, parseAmount } from './money';

describe('parseAmount', () => {
  test.each([
    ['240', '240.00'],
    ['240,50', '240.50'],
    ['.5', '0.50'],
    ['240.', '240.00'],
    ['$1,240.50', '1240.50'],
    ['1.240,50', '1240.50'],
    ['1 240', '1240.00'],
    ['1,240', '1240.00'],
    ["1'240.50 CHF", '1240.50'],
    ['1,24,000', '124000.00'],
    ['-75', '-75.00'],
    ['−$75', '-75.00'],
    ['-0', '0.00'],
    ['9999999999.99', '9999999999.99'],
  ])('reads %s as %s', (input, amount) => {
    expect(parseAmount(input, '.')).toEqual({ amount });
  });

  test.each([
    ['', 'notANumber'],
    ['1e3', 'notANumber'],
    ['--5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,240,50', 'notANumber'],
    ['240 50', 'notANumber'],
    ['0.005', 'tooManyDecimals'],
    ['1.240', 'tooManyDecimals'],
    ['10000000000', 'tooLarge'],
  ])('refuses "%s" as %s', (input, problem) => {
    expect(parseAmount(input, '.')).toEqual({ problem });
  });

  test('resolves an ambiguous separator by the locale', () => {
    expect(parseAmount('1.240', ',')).toEqual({ amount: '1240.00' });
    expect(parseAmount('1,240', ',')).toEqual({ problem: 'tooManyDecimals' });
  });
});

test.each([
  ['240.00', '+$240.00'],
  ['-75.00', '−$75.00'],
  ['0.00', '$0.00'],
  ['9999999999.99', '+$9,999,999,999.99'],
])('formatSignedAmount writes %s as %s', (amount, expectedText) => {
  expect(formatSignedAmount(amount, 'USD')).toBe(expectedText);
});

test.each([
  ['USD', '$'],
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s', (currency, expectedSymbol) => {
  expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
});
