import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function ProjectMenu() {
  const [openOverlay, setOpenOverlay] = useState<string | null>(null);
  const [name, setName] = useState('');
  const closeOverlay = () => setOpenOverlay(null);
  return (
    <>
      <Button label="Menu" onPress={() => setOpenOverlay('menu')} />
      {openOverlay === 'menu' && (
        <ActionSheet
          title="Hotel 2F"
          actions={['Rename', 'Delete'].map(label => ({
            label,
            onPress: () => setOpenOverlay(label),
          }))}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'Rename' && (
        <Sheet title="Rename" hasUnsavedChanges={name !== ''} onClose={closeOverlay}>
          <TextField label="Name" value={name} onChangeText={setName} />
        </Sheet>
      )}
      {openOverlay === 'Delete' && (
        <ConfirmDialog
          title="Delete Hotel 2F?"
          confirmLabel="Delete"
          onConfirm={closeOverlay}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openMenu() {
  render(
    <OverlayProvider>
      <ProjectMenu />
    </OverlayProvider>,
    { wrapper: GestureHandlerRootView },
  );
  pressButton('Menu');
}

function closeEditedSheet() {
  openMenu();
  pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Spa');
  pressButton('Close');
}

function getHeadings() {
  return screen.queryAllByRole('heading').map(heading => heading.props.children);
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen behind it from screen readers', () => {
  openMenu();
  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
});

test('a menu action opens a dialog in place of the menu', () => {
  openMenu();
  pressButton('Delete');
  expect(getHeadings()).toEqual(['Delete Hotel 2F?']);
});

test('closing a sheet with typed text asks first', () => {
  closeEditedSheet();
  expect(getHeadings()).toEqual(['Discard your changes?']);
});

test('Keep editing returns to the typed text', () => {
  closeEditedSheet();
  pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spa');
});

test('Discard closes the dialog and the sheet', () => {
  closeEditedSheet();
  pressButton('Discard');
  expect(getHeadings()).toEqual([]);
});

test('the back button closes only the top overlay', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  closeEditedSheet();
  const [, latestListener] = addBackListener.mock.lastCall!;
  act(() => {
    latestListener();
  });
  expect(getHeadings()).toEqual(['Rename']);
});
