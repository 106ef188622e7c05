import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestProjectWithSink } from '../../../dev/fixtures/project';
import { launchStore } from '../../../dev/testing/launchStore';
import { advanceTime } from '../../../dev/testing/renderApp';
import { ToastProvider } from '../../components/ToastProvider';
import { ProjectSend } from './ProjectSend';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

// The Drawing screen does not lead here for a blocked project, so the screen is rendered alone.
test('refuses a blocked project with its reason', async () => {
  const project = createTestProjectWithSink({ depthMm: 350 });
  const { store } = await launchStore({ projects: [project] });

  render(
    <Provider store={store}>
      <ToastProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Send">{() => <ProjectSend projectId={project.id} />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </Provider>,
  );
  await advanceTime(50);

  expect(screen.getByText(/^Sink does not fit this top\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
