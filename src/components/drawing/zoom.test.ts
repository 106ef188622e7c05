import { applyPan, applyScale, getVisibleBox, INITIAL_ZOOM } from './zoom';

function createFrame(pictureHeight = 400) {
  return {
    picture: { x: 0, y: 0, width: 400, height: pictureHeight },
    viewport: { width: 200, height: 200 },
  };
}

test('starts at the top of a picture that is taller than the view', () => {
  expect(getVisibleBox(INITIAL_ZOOM, createFrame(900))).toEqual({
    x: 0,
    y: 0,
    width: 400,
    height: 400,
  });
});

test('centres a picture that is shorter than the view', () => {
  expect(getVisibleBox(INITIAL_ZOOM, createFrame(100)).y).toBe(-150);
});

test('keeps the point between the fingers in place', () => {
  const zoom = applyScale(INITIAL_ZOOM, createFrame(), 2, { x: 50, y: 150 });

  expect(getVisibleBox(zoom, createFrame())).toEqual({ x: 50, y: 150, width: 200, height: 200 });
});

test.each([
  [100, 6],
  [0.1, 1],
])('limits a factor of %d to a scale of %d', (factor, expected) => {
  expect(applyScale(INITIAL_ZOOM, createFrame(), factor, { x: 0, y: 0 }).scale).toBe(expected);
});

test('follows a drag up to the edge of the picture', () => {
  const zoom = applyPan({ scale: 2, x: 100, y: 100 }, createFrame(), 30, -500);

  expect(getVisibleBox(zoom, createFrame())).toMatchObject({ x: 70, y: 200 });
});
