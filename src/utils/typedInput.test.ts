import type { ZodType } from 'zod';

import { amountSchema, cnicSchema, createTextSchema, phoneSchema, plateSchema } from './typedInput';

function getMessage(schema: ZodType, input: string) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('phoneSchema', () => {
  it.each([
    '0300-1234567',
    '300 1234567',
    '+92 300 1234567',
    '00923001234567',
    '923001234567',
    '+92 0300 1234567',
    '+92 (0) 300.123.4567',
    '۰۳۰۰ ۱۲۳۴۵۶۷',
    '٠٣٠٠١٢٣٤٥٦٧',
    '\u202A+92\u00A0300\u20111234567\u202C',
  ])('normalizes %s', (input) => {
    expect(phoneSchema.parse(input)).toBe('+923001234567');
  });

  it.each([
    { input: ' ', expected: 'phoneEmpty' },
    { input: '0300 123456', expected: 'phoneInvalid' },
    { input: '0300 12345678', expected: 'phoneInvalid' },
    { input: '0300 123456x', expected: 'phoneInvalid' },
    { input: '051 2345678', expected: 'phoneLandline' },
    { input: '+92 21 34567890', expected: 'phoneLandline' },
    { input: '+44 7700 900123', expected: 'phoneForeign' },
    { input: '00971501234567', expected: 'phoneForeign' },
  ])('refuses "$input" as $expected', ({ input, expected }) => {
    expect(getMessage(phoneSchema, input)).toBe(`common.validation.${expected}`);
  });
});

describe('cnicSchema', () => {
  it.each(['35202-1234567-8', '3520212345678', '۳۵۲۰۲ ۱۲۳۴۵۶۷ ۸'])('normalizes %s', (input) => {
    expect(cnicSchema.parse(input)).toBe('3520212345678');
  });

  it('refuses 12 digits', () => {
    expect(getMessage(cnicSchema, '35202-1234567')).toBe('common.validation.cnicInvalid');
  });
});

describe('plateSchema', () => {
  it.each([
    { input: 'abc482', expected: 'ABC-482' },
    { input: ' Lea 17.1234 ', expected: 'LEA-17-1234' },
    { input: 'abc–۴۸۲', expected: 'ABC-482' },
  ])('normalizes "$input"', ({ input, expected }) => {
    expect(plateSchema.parse(input)).toBe(expected);
  });

  it.each(['', 'ABC', '482', 'لاہور 482'])('refuses "%s"', (input) => {
    expect(getMessage(plateSchema, input)).toBe('common.validation.plateInvalid');
  });
});

describe('amountSchema', () => {
  it.each(['1000', '1,000', 'Rs 1000', 'rs. 1,000/-', '۱۰۰۰ روپے'])('reads %s', (input) => {
    expect(amountSchema.parse(input)).toBe(1000);
  });

  it.each([
    { input: '100.50', expected: 'amountFraction' },
    { input: '۱۰۰٫۵', expected: 'amountFraction' },
    { input: '-500', expected: 'amountInvalid' },
    { input: '1e3', expected: 'amountInvalid' },
    { input: '', expected: 'amountInvalid' },
  ])('refuses "$input" as $expected', ({ input, expected }) => {
    expect(getMessage(amountSchema, input)).toBe(`common.validation.${expected}`);
  });
});

describe('createTextSchema', () => {
  it('counts an emoji as one code point', () => {
    expect(createTextSchema(2).parse(' 🌸🌸 ')).toBe('🌸🌸');
  });

  it('refuses text over the limit', () => {
    expect(getMessage(createTextSchema(2), 'abc')).toBe('common.validation.tooLong');
  });

  it('refuses blank text', () => {
    expect(getMessage(createTextSchema(2), ' \n')).toBe('common.validation.required');
  });
});
