import { listTexts } from '../../../../dev/testing/drawingLayout';
import { createPicture } from '../../drawing';
import { createSvgNode } from '../../svg';
import { paginateSections } from './paginate';

function createRow(text, height) {
  return createPicture({ x: 0, y: 0, width: 100, height }, [createSvgNode('text', {}, text)]);
}

function listPageTexts(sections) {
  const pages = paginateSections(sections, { x: 0, y: 0, width: 100, height: 100 });
  return pages.map(pictures => listTexts(pictures.flatMap(picture => picture.nodes)));
}

test('repeats the header on each page of a section', () => {
  const rows = [createRow('a', 45), createRow('b', 45), createRow('c', 45)];

  expect(listPageTexts([{ header: createRow('header', 10), rows }])).toEqual([
    ['header', 'a', 'b'],
    ['header', 'c'],
  ]);
});

test('never ends a page with a header', () => {
  const sections = [
    { rows: [createRow('a', 70)] },
    { header: createRow('header', 10), rows: [createRow('b', 20)] },
  ];

  expect(listPageTexts(sections)).toEqual([['a'], ['header', 'b']]);
});

test('leaves out the header of a section without rows', () => {
  const sections = [{ header: createRow('header', 10), rows: [] }, { rows: [createRow('a', 10)] }];

  expect(listPageTexts(sections)).toEqual([['a']]);
});
