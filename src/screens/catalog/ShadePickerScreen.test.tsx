import { screen } from '@testing-library/react-native';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import type { LaunchOptions } from '../../../dev/testing/launchStore';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { pressButton, pressByRole } from '../../../dev/testing/renderApp';
import { DEFAULT_PRICING_SETTINGS } from '../../domain/pricing';

jest.useFakeTimers();

async function openPicker(project = createTestProject(), options: LaunchOptions = {}) {
  await openDesigner(project, 'Shade', options);
  await pressButton('All shades');
}

test('marks only the current shade', async () => {
  await openPicker(createTestProject({ shadeId: 's412' }));

  expect(screen.getByRole('radio', { name: /, AC-/, checked: true })).toHaveAccessibleName(
    /^Calacatta Mist/,
  );
});

test("shows the project's total in each shade", async () => {
  await openPicker(createTestProject(), {
    settings: { pricing: { ...DEFAULT_PRICING_SETTINGS, coefficient: '1.5' } },
  });

  // (0.6 m² × 7400 + 1.2 m × 1000) × 1.5
  expect(screen.getByRole('radio', { name: /^Calacatta Mist.*\$8,460\.00$/ })).toBeOnTheScreen();
});

test('one tap applies a shade and returns to the Designer', async () => {
  await openPicker();

  await pressByRole('radio', /^Calacatta Mist, AC-412/);

  expect(screen.queryByRole('heading', { name: 'Choose a shade' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /\$5,640\.00/ })).toBeOnTheScreen();
});

test('says when the totals leave out a sink that does not fit', async () => {
  await openPicker(createTestProjectWithSink({ depthMm: 350 }));

  expect(screen.getByRole('alert')).toHaveTextContent('Sink does not fit this top');
});

test('shows no current total for a shade that is not in the collection', async () => {
  await openPicker(createTestProject({ shadeId: 'unknown' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Shade is not in the collection');
  expect(screen.queryByText('Project total')).not.toBeOnTheScreen();
});
