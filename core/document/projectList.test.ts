import { findProjects, formatUpdatedDate } from './projectList';

const PROJECTS = ['Plot 10', 'Café fit-out', 'Plot 2'].map((name, index) => ({
  id: name,
  name,
  folderId: null,
  sheetIds: [],
  createdAt: index,
  updatedAt: -index,
  deletedAt: null,
}));

describe('findProjects', () => {
  it('matches words in any order, without case or accents', () => {
    expect(findProjects(PROJECTS, ' FIT cafe ', 'name')).toEqual([PROJECTS[1]]);
  });

  it.each([
    ['name', ['Café fit-out', 'Plot 2', 'Plot 10']],
    ['created', ['Plot 2', 'Café fit-out', 'Plot 10']],
    ['updated', ['Plot 10', 'Café fit-out', 'Plot 2']],
  ] as const)('sorts by %s', (sort, expected) => {
    expect(findProjects(PROJECTS, '', sort).map(({ name }) => name)).toEqual(expected);
  });
});

it.each([
  ['2027-01-10T09:41', 'Today, 09:41'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('formats the update time %s as %s', (time, expected) => {
  expect(formatUpdatedDate(Date.parse(time), Date.parse('2027-01-10T12:00'))).toBe(expected);
});
