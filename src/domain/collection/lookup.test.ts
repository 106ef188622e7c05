import { listSelectableRecords } from './lookup';

test('lists a discontinued record only while it is selected', () => {
  const records = [
    { id: 'current', active: true },
    { id: 'selected', active: false },
    { id: 'other', active: false },
  ];
  expect(listSelectableRecords(records, 'selected').map(record => record.id)).toEqual([
    'current',
    'selected',
  ]);
});
