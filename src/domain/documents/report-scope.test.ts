import { listReportScopes } from './report-scope';

test.each([
  [{ searchText: ' ' }, ['tree', 'saleList']],
  [{ saleStatuses: ['available'] }, ['saleList', 'tree']],
  [{ saleStatuses: ['available'], sexes: ['male'] }, ['filter', 'tree', 'saleList']],
  [{ searchText: 'rex' }, ['filter', 'tree', 'saleList']],
])('the list filter %j offers %j', (filter, expectedNames) => {
  expect(listReportScopes({ ...filter, treeId: 'tree' }).map(({ name }) => name)).toEqual(expectedNames);
});
