import bundle from '../../collection/bundle.json';
import { createTestCollection } from '../../dev/fixtures/collection';
import { getBlockingMessage, projectSchema } from './project';
import { createProjectFromTemplate, PROJECT_TEMPLATES } from './templates';
import { listFitWarnings } from './warnings';

function createFromTemplate(template, collection) {
  return createProjectFromTemplate(template, {
    id: '1',
    name: 'Guest',
    createdAt: '2027-01-10T09:00:00Z',
    collection,
  });
}

describe.each(PROJECT_TEMPLATES)('the $name template', template => {
  test('has no fit warning with the sample collection', () => {
    expect(
      listFitWarnings(createFromTemplate(template, bundle), {
        collection: bundle,
        displayUnit: 'mm',
      }),
    ).toEqual([]);
  });

  test('gives a valid, unblocked project with a collection that has no sinks', () => {
    const collection = createTestCollection({ sinks: [] });
    expect(
      getBlockingMessage(projectSchema.parse(createFromTemplate(template, collection)), collection),
    ).toBeNull();
  });
});
