import { createProfileSchema, vehicleSchema } from './applicationInput';

const dobSchema = createProfileSchema(21).shape.dob;

// 7 January has begun in Karachi.
beforeEach(() => jest.setSystemTime(new Date('2027-01-06T19:00:00Z')));

it.each([
  '04.08.1995',
  '4/8/1995',
  ' 04 - 08 - 1995 ',
  '04081995',
  '4,8,1995',
  '1995-08-04',
  '۰۴.۰۸.۱۹۹۵',
])('reads the birth date %s', (input) => {
  expect(dobSchema.parse(input)).toBe('1995-08-04');
});

it.each(['', '29.02.1995', '00.08.1995', '08.14.1995', '14.08.95', '08.01.2027', '01.01.1900'])(
  'refuses the birth date "%s"',
  (input) => {
    expect(dobSchema.safeParse(input).error?.issues[0]?.message).toBe(
      'onboarding.profile.dobInvalid',
    );
  },
);

it('accepts a woman on her 21st birthday in Karachi', () => {
  expect(dobSchema.parse('07.01.2006')).toBe('2006-01-07');
});

it('names the minimum age to a woman who turns 21 tomorrow', () => {
  expect(dobSchema.safeParse('08.01.2006').error?.issues[0]?.message).toContain('at least 21');
});

it.each([
  { input: '1980', expected: 1980 },
  { input: '۲۰۲۸ ', expected: 2028 },
  { input: '1979', expected: undefined },
  { input: '2029', expected: undefined },
  { input: '18', expected: undefined },
  { input: '2e03', expected: undefined },
])('reads the vehicle year $input as $expected', ({ input, expected }) => {
  expect(vehicleSchema.shape.year.safeParse(input).data).toBe(expected);
});
