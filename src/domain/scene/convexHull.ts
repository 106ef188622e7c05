import type { ScenePoint } from './projection';

/** Returns the convex hull of `points`, by Andrew's monotone chain. */
export function buildConvexHull(points: readonly ScenePoint[]): ScenePoint[] {
  const turnsLeft = (from: ScenePoint, via: ScenePoint, to: ScenePoint): boolean =>
    (via[0] - from[0]) * (to[1] - from[1]) > (via[1] - from[1]) * (to[0] - from[0]);
  const buildChain = (orderedPoints: ScenePoint[]): ScenePoint[] => {
    const chain: ScenePoint[] = [];
    for (const point of orderedPoints) {
      while (
        chain.length > 1 &&
        !turnsLeft(chain[chain.length - 2]!, chain[chain.length - 1]!, point)
      ) {
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sortedPoints = [...points].sort(
    (first, second) => first[0] - second[0] || first[1] - second[1],
  );
  return [...buildChain(sortedPoints), ...buildChain(sortedPoints.reverse())];
}
