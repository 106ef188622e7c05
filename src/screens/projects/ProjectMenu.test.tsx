import { screen } from '@testing-library/react-native';
import { createTestSend } from '../../../dev/fixtures/emailSend';
import { createTestProjectWithSink } from '../../../dev/fixtures/project';
import { encodeTableEntries } from '../../../dev/fixtures/storageEntries';
import type { LaunchOptions } from '../../../dev/testing/launchStore';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { sendTable } from '../../store/outbox/table';

jest.useFakeTimers();

async function chooseAction(label: string, options: LaunchOptions = {}) {
  const services = await renderApp({
    projects: [createTestProjectWithSink({ sinkLeftMm: 300 })],
    ...options,
  });
  await pressButton('Options for Hotel 2F');
  await pressButton(label);
  return services;
}

test('duplicates a project under a suggested name', async () => {
  await chooseAction('Duplicate');

  await pressButton('Duplicate');

  expect(screen.getByText('Hotel 2F')).toBeOnTheScreen();
  expect(screen.getByText('Hotel 2F copy')).toBeOnTheScreen();
});

test('mirrors the duplicate left to right', async () => {
  const { storage } = await chooseAction('Duplicate');
  await pressByRole('switch', 'Mirror left to right');

  await pressButton('Duplicate');

  const projectEntries = [...storage.entries].filter(([key]) => key.startsWith('project:'));
  expect(projectEntries.map(([, text]) => JSON.parse(text).sinkLeftMm)).toEqual([300, 400]);
});

test('keeps a new name after a restart', async () => {
  const services = await chooseAction('Rename');
  await enterText('Project name', ' Hotel 3F ');

  await pressButton('Save');

  await restartApp(services);
  expect(screen.getByText('Hotel 3F')).toBeOnTheScreen();
});

test('refuses a name of more than 60 characters', async () => {
  await chooseAction('Rename');
  await enterText('Project name', 'a'.repeat(61));

  await pressButton('Save');

  expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
});

test('deletes a project after confirmation', async () => {
  await chooseAction('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('keeps a project when the deletion is cancelled', async () => {
  await chooseAction('Delete');

  await pressButton('Cancel');

  expect(screen.getByText('Hotel 2F')).toBeOnTheScreen();
});

test('says before deleting that an email is still queued', async () => {
  const storageEntries = encodeTableEntries(sendTable, [createTestSend()]);

  await chooseAction('Delete', { storageEntries, isOnline: false });

  expect(
    screen.getByText('The email to buyer@hotel.example is still queued and will not be sent.'),
  ).toBeOnTheScreen();
});
