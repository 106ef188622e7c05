import { createTestCollection, createTestShade } from '../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { createProject, getBlockingMessage, getDiscontinuedMessages, mirrorProject } from '.';

const collection = createTestCollection();

test('a new project takes the first active shade', () => {
  const shades = [createTestShade({ active: false }), createTestShade({ id: 's102' })];
  const project = createProject({
    id: '1',
    name: 'Guest',
    createdAt: '2027-01-10T09:00:00Z',
    collection: createTestCollection({ shades }),
  });
  expect(project.shadeId).toBe('s102');
});

test.each([
  ['an unknown shade', { shadeId: 'unknown' }, 'Shade is not in the collection'],
  ['an unknown edge', { edgeProfileId: 'unknown' }, 'Edge is not in the collection'],
  ['an unknown sink', { sinkId: 'unknown' }, 'Sink is not in the collection'],
  ['a cutout deeper than the depth less 80 mm', { depthMm: 379 }, 'Sink does not fit this top'],
  [
    'a sink wider than the length less 100 mm',
    { lengthMm: 599, sinkLeftMm: 49 },
    'Sink does not fit this top',
  ],
  [
    'a 537 × 457 vessel on a top 350 mm deep',
    { sinkId: 'vessel-537', sinkMount: 'vessel', depthMm: 350 },
    'Sink does not fit this top',
  ],
  [
    'an undermount body deeper than the top',
    { sinkId: 'under-508', depthMm: 393 },
    'Sink does not fit this top',
  ],
])('blocks %s', (_description, overrides, expectedMessage) => {
  expect(getBlockingMessage(createTestProjectWithSink(overrides), collection)).toBe(
    expectedMessage,
  );
});

test('accepts a sink that fits exactly', () => {
  expect(
    getBlockingMessage(
      createTestProjectWithSink({ lengthMm: 600, depthMm: 380, sinkLeftMm: 50 }),
      collection,
    ),
  ).toBeNull();
});

test('names a discontinued shade', () => {
  const records = createTestCollection({ shades: [createTestShade({ active: false })] });
  expect(getDiscontinuedMessages(createTestProject(), records)).toEqual(['Shade discontinued']);
});

test('mirroring swaps the sides, the sink offsets and the items', () => {
  const project = createTestProjectWithSink({
    wallSides: ['left'],
    edgeSides: ['front', 'right'],
    upstandSides: ['back', 'left'],
    sinkLeftMm: 300,
    placedItems: [{ id: '1', kind: 'mirror', modelId: 'mirror-halo', xMm: -50, yMm: 310 }],
  });

  expect(mirrorProject(project, collection)).toMatchObject({
    wallSides: ['right'],
    edgeSides: ['front', 'left'],
    upstandSides: ['back', 'right'],
    sinkLeftMm: 400,
    placedItems: [{ xMm: 50 }],
  });
});
