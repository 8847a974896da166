import { appendToEntry, getEntryText, setEntryUnits } from './lengthEntry';

it('shows a bare number with the selected units', () => {
  expect(getEntryText(setEntryUnits({ text: '345', units: 'm' }, 'cm'))).toBe('345 cm');
});

it('adds no units to feet and inches', () => {
  expect(getEntryText({ text: `16'5`, units: 'ft' })).toBe(`16'5`);
});

it('puts a fraction before the inch mark', () => {
  expect(appendToEntry({ text: '6"', units: 'ft' }, ' 1/2').text).toBe('6 1/2"');
});

it('clears feet and inches when the keypad becomes metric', () => {
  expect(setEntryUnits({ text: `16'5"`, units: 'ft' }, 'm').text).toBe('');
});
