import { CODE_SCHEMA, EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA } from './credentials';

it('trims an address and lowers its case', () => {
  expect(EMAIL_SCHEMA.validate(' Ana@Example.COM ')).toEqual({ value: 'ana@example.com' });
});

it.each([
  'ana',
  'ana@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('refuses the address %j', (text) => {
  expect(EMAIL_SCHEMA.validate(text).error.message).toMatch('like name@example.com');
});

it('accepts a code that was pasted with spaces', () => {
  expect(CODE_SCHEMA.validate(' 012 345 ')).toEqual({ value: '012345' });
});

it('states the minimum length of a password', () => {
  expect(NEW_PASSWORD_SCHEMA.validate('1234567').error.message).toBe('Use at least 8 characters.');
});
