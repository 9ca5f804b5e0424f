import { createUniqueName } from './unique-name';

test('createUniqueName keeps an unused name', () => {
  expect(createUniqueName('Bedroom', ['Kitchen'])).toBe('Bedroom');
});

test('createUniqueName appends the lowest unused number', () => {
  expect(createUniqueName('Bedroom', ['Bedroom', 'Bedroom 2', 'Bedroom 4'])).toBe('Bedroom 3');
});
