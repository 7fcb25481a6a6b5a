import { range } from 'd3-array';
import Delaunator from 'delaunator';

import type { Point, Polygon } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

interface Link {
  start: number;
  end: number;
  lengthM: number;
}

function createLink(nodes: Point[], start: number, end: number): Link {
  return { start, end, lengthM: computePlanDistance(nodes[start], nodes[end]) };
}

/** The Delaunay edges include the link from each node to its nearest neighbours. */
function listDelaunayLinks(nodes: Point[]): Link[] {
  const { triangles, halfedges } = Delaunator.from(nodes);
  return range(triangles.length)
    .filter((edge) => edge > halfedges[edge])
    .map((edge) =>
      createLink(nodes, triangles[edge], triangles[edge % 3 === 2 ? edge - 2 : edge + 1]),
    );
}

/** Joins the nodes into chains, the shortest links first, until one chain holds them all. */
export function buildGreedyTour(nodes: Point[]): Polygon {
  const neighbours = nodes.map((): number[] => []);
  const oppositeEnds = range(nodes.length);
  const isChainEnd = (node: number): boolean => neighbours[node].length < 2;

  function joinChains(links: Link[]): void {
    for (const { start, end } of links.sort((first, second) => first.lengthM - second.lengthM)) {
      if (!isChainEnd(start) || !isChainEnd(end) || oppositeEnds[start] === end) continue;
      neighbours[start].push(end);
      neighbours[end].push(start);
      const head = oppositeEnds[start];
      const tail = oppositeEnds[end];
      oppositeEnds[head] = tail;
      oppositeEnds[tail] = head;
    }
  }

  joinChains(listDelaunayLinks(nodes));
  const ends = range(nodes.length).filter(isChainEnd);
  joinChains(
    ends.flatMap((start, index) =>
      ends.slice(index + 1).map((end) => createLink(nodes, start, end)),
    ),
  );

  const order = ends.filter(isChainEnd).slice(0, 1);
  while (order.length < nodes.length) {
    const previous = order.at(-2);
    order.push(...neighbours[order[order.length - 1]].filter((node) => node !== previous));
  }
  return order.map((node) => nodes[node]);
}
