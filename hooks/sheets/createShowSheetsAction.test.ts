import { createShowSheetsAction } from './createShowSheetsAction';

const routes = [
  { name: 'Projects' },
  { name: 'Folder' },
  { name: 'Project', params: { projectId: 'house' } },
  { name: 'PdfManager' },
];

it.each([
  ['keeps the folder below the project', 'house', 2, ['Projects', 'Folder', 'Project']],
  ['opens a single sheet', 'house', 1, ['Projects', 'Folder', 'Project', 'Canvas']],
  ['opens another project above Projects', 'barn', 2, ['Projects', 'Project']],
])('%s', (_name, projectId, sheetCount, expected) => {
  const sheets = Array.from({ length: sheetCount }, (_, index) => ({ id: `sheet${index}` }));
  const { payload } = createShowSheetsAction({ routes }, projectId, sheets);
  expect(payload.routes.map(({ name }) => name)).toEqual(expected);
});
