import fc from 'fast-check';
import { createTestProject } from '../../../dev/fixtures/project';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import type { AppStore } from '../createAppStore';
import { AUTOSAVE_DELAY_MS } from '../designer/autosave';
import { closeDesign, editProject } from '../designer/thunks';
import { selectIsFullyLoaded } from '../launch/slice';
import { projectDeleted, projectsSaved } from '../projects/slice';
import { changeCurrency } from '../settings/currency';
import type { RootState } from '../types';
import { selectUnreadableRecords } from './slice';

jest.useFakeTimers();

const PROJECT_IDS = ['a', 'b', 'c'];
const MAX_KILL_INDEX = 8;

const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'edit', 'editAndClose', 'delete', 'changeCurrency'),
  id: fc.constantFrom(...PROJECT_IDS),
  shadeId: fc.constantFrom('s101', 's102', 's412'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runStep(store: AppStore, { action, id, shadeId }: Step, stepIndex: number) {
  const editShade = () => store.dispatch(editProject(id, [{ type: 'setShade', shadeId }]));
  const runByAction = {
    save: () =>
      store.dispatch(projectsSaved([createTestProject({ id, name: `Step ${stepIndex}` })])),
    edit: editShade,
    editAndClose: () => [editShade(), store.dispatch(closeDesign(id))],
    delete: () => store.dispatch(projectDeleted(id)),
    changeCurrency: () =>
      store.dispatch(changeCurrency({ currency: 'EUR', exchangeRate: stepIndex + 1 })),
  };
  runByAction[action]();
}

function pickSavedData({ projects, settings }: RootState) {
  return { projects, settings };
}

test('after a kill at any write, the app opens with the data from just before or after that step', async () => {
  let killCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }),
      fc.integer({ min: 1, max: MAX_KILL_INDEX }),
      async (steps, nth) => {
        const { store, services } = await launchStore({
          isOnline: false,
          projects: PROJECT_IDS.map(id => createTestProject({ id })),
        });
        services.faults.inject({ effect: 'kill', nth });
        let dataBeforeStep = pickSavedData(store.getState());
        for (const [stepIndex, step] of steps.entries()) {
          dataBeforeStep = pickSavedData(store.getState());
          runStep(store, step, stepIndex);
          await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
          if (services.faults.isKilled) {
            killCount++;
            break;
          }
        }

        const state = (await restartStore({ services })).store.getState();

        expect(selectIsFullyLoaded(state)).toBe(true);
        expect(selectUnreadableRecords(state)).toEqual([]);
        expect([dataBeforeStep, pickSavedData(store.getState())]).toContainEqual(
          pickSavedData(state),
        );
      },
    ),
    { seed: 6, numRuns: 50 },
  );
  expect(killCount).toBeGreaterThan(40);
});
