import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Svg } from 'react-native-svg';
import { createTestCollection } from '../../../dev/fixtures/collection';
import { editTestProject } from '../../../dev/fixtures/project';
import { createFurnishedProject } from '../../../dev/fixtures/scene';
import * as layerModule from '../../domain/scene/layer';
import { flattenSvgNodes } from '../../domain/svg';
import { HapticsProvider } from '../HapticsProvider';
import { SvgTree } from '../SvgTree';
import { SceneView } from './SceneView';

const collection = createTestCollection();
const HIDDEN = { includeHiddenElements: true };
const MIRROR_ID = '2';

type SceneProps = Partial<ComponentProps<typeof SceneView>>;

function renderScene(props: SceneProps = {}) {
  const handlers = {
    onSelectItem: jest.fn(),
    onMoveItem: jest.fn(),
    onRemoveItem: jest.fn(),
    onMoveSinks: jest.fn(),
  };
  const haptics = { triggerLightImpact: jest.fn() };
  const project = props.project ?? createFurnishedProject();
  const createElement = (changedProps: SceneProps) => (
    <GestureHandlerRootView>
      <HapticsProvider value={haptics}>
        <SceneView
          project={project}
          collection={collection}
          displayUnit="mm"
          focus="items"
          topInset={99}
          selectedItemId={null}
          {...handlers}
          {...props}
          {...changedProps}
        />
      </HapticsProvider>
    </GestureHandlerRootView>
  );
  render(createElement({}));
  fireEvent(screen.getByTestId('scene'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 420 } },
  });
  return {
    ...handlers,
    ...haptics,
    update: (changedProps: SceneProps) => screen.rerender(createElement(changedProps)),
  };
}

/** Counts each `Svg` and every node in it, definitions included. */
function countSvgElements() {
  const nodes = screen.UNSAFE_getAllByType(SvgTree.type).flatMap(tree => tree.props.nodes);
  return screen.UNSAFE_getAllByType(Svg).length + flattenSvgNodes(nodes).length;
}

function getCenter(name: string) {
  const { left, top, width, height } = Object.assign(
    {},
    ...screen.getByRole('adjustable', { name }).props.style,
  );
  return { x: left + width / 2, y: top + height / 2 };
}

function tapScene(point: { x: number; y: number }) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...point }));
  act(() => fireGestureHandler(getByGestureTestId('scene-tap'), events));
}

function dragTarget(name: string, distances: number[], endState: State = State.END) {
  const { x, y } = getCenter(name);
  const events = [
    { state: State.BEGAN, x, y },
    { state: State.ACTIVE, x, y },
    ...distances.map(distance => ({ state: State.ACTIVE, x: x + distance, y })),
    { state: endState },
  ];
  act(() => fireGestureHandler(getByGestureTestId('scene-pan'), events));
}

function performAction(name: string, actionName: string) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** A part is painted exactly when its component renders. */
function recordPaintedParts() {
  const paintParts = jest.spyOn(layerModule, 'paintParts');
  return () => paintParts.mock.calls.flatMap(([parts]) => parts.map(part => part.paint.name));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('selection', () => {
  test('selects the tapped item', () => {
    const { onSelectItem } = renderScene();

    tapScene(getCenter('Halo mirror'));

    expect(onSelectItem).toHaveBeenCalledWith(MIRROR_ID);
  });

  test('clears the selection when the wall is tapped', () => {
    const { onSelectItem } = renderScene({ selectedItemId: MIRROR_ID });

    tapScene({ x: 10, y: 10 });

    expect(onSelectItem).toHaveBeenCalledWith(null);
  });

  test('removes the selected item with its button', () => {
    const { onRemoveItem } = renderScene({ selectedItemId: MIRROR_ID });

    fireEvent.press(screen.getByRole('button', { name: 'Remove Halo mirror' }));

    expect(onRemoveItem).toHaveBeenCalledWith(MIRROR_ID);
  });
});

describe('dragging', () => {
  test('reports one move at the end of a drag', () => {
    const { onMoveItem } = renderScene();

    dragTarget('Halo mirror', [-10, -20, -30]);

    expect(onMoveItem.mock.calls).toEqual([[MIRROR_ID, expect.any(Number)]]);
  });

  test("stops an item at the room's bound", () => {
    const { onMoveItem } = renderScene();

    dragTarget('Halo mirror', [-500]);

    expect(onMoveItem).toHaveBeenCalledWith(MIRROR_ID, -900);
  });

  test('stops the sink 50 mm from the end', () => {
    const { onMoveSinks } = renderScene({ focus: 'sink' });

    dragTarget('Sink', [300]);

    expect(onMoveSinks).toHaveBeenCalledWith(650);
  });

  test('snaps the sink to the centre with a haptic', () => {
    const project = createFurnishedProject({ sinkLeftMm: 250 });
    const { onMoveSinks, triggerLightImpact } = renderScene({ project, focus: 'sink' });

    dragTarget('Sink', [10, 27, 28]);

    expect(onMoveSinks).toHaveBeenCalledWith(350);
    expect(triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('reports nothing for a cancelled drag', () => {
    const { onMoveItem } = renderScene();

    dragTarget('Halo mirror', [40], State.CANCELLED);

    expect(onMoveItem).not.toHaveBeenCalled();
  });
});

describe('screen reader actions', () => {
  test('moves an item 25 mm to the right on increment', () => {
    const { onMoveItem } = renderScene();

    performAction('Halo mirror', 'increment');

    expect(onMoveItem).toHaveBeenCalledWith(MIRROR_ID, 25);
  });

  test('moves the sink 25 mm to the left on decrement', () => {
    const { onMoveSinks } = renderScene();

    performAction('Sink', 'decrement');

    expect(onMoveSinks).toHaveBeenCalledWith(325);
  });

  test('removes an item', () => {
    const { onRemoveItem } = renderScene();

    performAction('Halo mirror', 'remove');

    expect(onRemoveItem).toHaveBeenCalledWith(MIRROR_ID);
  });
});

describe('dimensions', () => {
  test('shows the length in the display unit for the size focus', () => {
    renderScene({ focus: 'size', displayUnit: 'in' });

    expect(screen.getByText('47 1/4"', HIDDEN)).toBeOnTheScreen();
  });

  test('shows both offsets for the sink focus', () => {
    renderScene({ project: createFurnishedProject({ sinkLeftMm: 300 }), focus: 'sink' });

    expect(screen.getAllByText(/^\d+$/, HIDDEN).map(label => label.props.children)).toEqual([
      '300',
      '400',
    ]);
  });

  test('shows no dimension in the overview', () => {
    renderScene({ focus: 'overview' });

    expect(screen.queryByText(/\d/, HIDDEN)).toBeNull();
  });
});

describe('rendering cost', () => {
  test.each(['size', 'edge', 'sink', 'items', 'overview'] as const)(
    'draws a furnished 3000 mm top with four sinks in at most 300 SVG elements in the %s focus',
    focus => {
      const project = editTestProject(
        createFurnishedProject({}, ['cabinet-oak', 'mirror-halo', 'faucet-swan']),
        [
          { type: 'setLength', valueMm: 3000 },
          { type: 'setSinkCount', count: 4 },
        ],
      );

      renderScene({ project, focus });

      expect(countSvgElements()).toBeLessThanOrEqual(300);
    },
  );

  test('repaints only the outlines of the top and the cabinet in a length edit', () => {
    const project = createFurnishedProject({ lengthMm: 1120, sinkLeftMm: 200 });
    const { update } = renderScene({ project, focus: 'size' });
    const listPaintedParts = recordPaintedParts();

    update({ project: editTestProject(project, [{ type: 'setLength', valueMm: 1130 }]) });

    expect(listPaintedParts()).toEqual([
      'defineFrontOutline',
      'paintTopOutline',
      'paintFinishedEnds',
    ]);
  });

  test('repaints nothing when a dropped sink is committed', () => {
    const project = createFurnishedProject();
    const { update } = renderScene({ project, focus: 'sink' });
    const listPaintedParts = recordPaintedParts();

    update({
      project: editTestProject(project, [{ type: 'setSinkOffset', side: 'left', valueMm: 100 }]),
    });

    expect(listPaintedParts()).toEqual([]);
  });

  test('shows live offsets during a sink drag without rendering a layer', () => {
    renderScene();
    const listPaintedParts = recordPaintedParts();
    const { x, y } = getCenter('Sink');
    const { config } = getByGestureTestId('scene-pan');

    act(() => {
      config.onBegin({ x, y });
      config.onUpdate({ x: x - 200, y });
    });

    expect(screen.getAllByText(/^\d+$/, HIDDEN).map(label => label.props.children)).toEqual([
      '50',
      '650',
    ]);
    expect(listPaintedParts()).toEqual([]);
  });
});
