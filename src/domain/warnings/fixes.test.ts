import { createTestProject } from '../../../dev/fixtures/project';
import { planTopEnlargement } from './fixes';

describe('planTopEnlargement', () => {
  const project = createTestProject({ lengthMm: 900, depthMm: 500 });

  test('grows only the dimension that is too small', () => {
    expect(planTopEnlargement(project, { lengthMm: 1150, depthMm: 400 })).toEqual([
      { type: 'setLength', valueMm: 1150 },
      { type: 'setDepth', valueMm: 500 },
    ]);
  });

  test.each([
    { lengthMm: 3001, depthMm: 400 },
    { lengthMm: 1150, depthMm: 701 },
  ])('offers nothing for $lengthMm × $depthMm mm, which exceeds the largest top', minimumSize => {
    expect(planTopEnlargement(project, minimumSize)).toBeNull();
  });
});
