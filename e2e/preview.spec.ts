import { expect, test } from './support/fixtures';

test('starts without a failed request or a console error', async ({ page, openApp }) => {
  const failures: string[] = [];
  page.on('console', (message) => message.type() === 'error' && failures.push(message.text()));
  page.on('requestfailed', (request) => failures.push(request.url()));

  await openApp();

  expect(failures).toEqual([]);
});
