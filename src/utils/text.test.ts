import { getFirstName, getInitials } from './text';

it.each([
  { input: 'sana bibi malik', expected: 'SM' },
  { input: ' Ayesha ', expected: 'A' },
  { input: 'ثنا ملک', expected: 'ث' },
  { input: '', expected: '' },
])('abbreviates "$input" to "$expected"', ({ input, expected }) => {
  expect(getInitials(input)).toBe(expected);
});

it('takes the first word of a name', () => {
  expect(getFirstName(' Sana  Malik')).toBe('Sana');
});
