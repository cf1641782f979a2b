import { cafeFrom, hasSourceId, isCafe, isOnEarth, isPlace, nameOf } from './cafe.js';
import { centreOf } from './centre.js';

const memberIds = ({ members = [] }, type) =>
  members.filter((member) => member.type === type).map((member) => member.ref);

/** One more pass over the file, for `pick(element)` of each element with one of the ids. */
async function lookUp(readAgain, type, ids, pick) {
  const wanted = new Set(ids);
  const found = new Map();
  if (wanted.size === 0) return found;
  for await (const elements of readAgain()) {
    for (const element of elements) {
      if (element.type === type && wanted.has(element.id)) found.set(element.id, pick(element));
    }
    if (found.size === wanted.size) break;
  }
  return found;
}

/** Gives each way or relation the centre of its nodes. Holding every node would not fit in memory. */
async function placeOutlines(outlines, readAgain) {
  const wayIds = outlines.flatMap((outline) => memberIds(outline, 'way'));
  const ways = await lookUp(readAgain, 'way', wayIds, (way) => way.refs);
  const nodeIds = outlines.map((outline) => [
    ...(outline.refs ?? []),
    ...memberIds(outline, 'node'),
    ...memberIds(outline, 'way').flatMap((id) => ways.get(id) ?? []),
  ]);
  const nodes = await lookUp(readAgain, 'node', nodeIds.flat(), (node) => node.point);
  outlines.forEach((outline, index) => {
    outline.point = centreOf(nodeIds[index].map((id) => nodes.get(id)).filter(isOnEarth));
  });
}

/**
 * Hands each batch of a file's named cafés to `keep`, and counts what it leaves out.
 * `read(step)` streams the file's elements from its start.
 */
export async function findCafes(read, keep) {
  const counts = { notCafes: 0, nameless: 0, unplaced: 0, withoutId: 0 };
  const outlines = [];

  function keepPlaced(elements) {
    const placed = elements.filter(({ point }) => isOnEarth(point));
    counts.unplaced += elements.length - placed.length;
    counts.withoutId += placed.filter((element) => !hasSourceId(element)).length;
    keep(placed.map(cafeFrom));
  }

  for await (const elements of read('Reading')) {
    const cafes = [];
    for (const element of elements) {
      const { tags, point } = element;
      if (!tags) continue;
      if (!isCafe(tags)) counts.notCafes += isPlace(tags) ? 1 : 0;
      else if (!nameOf(tags)) counts.nameless++;
      // A copy lets go of the chunk of the file that the tags were cut from.
      else if (!point) outlines.push(structuredClone(element));
      else cafes.push(element);
    }
    keepPlaced(cafes);
  }

  await placeOutlines(outlines, () => read('Placing outlines'));
  keepPlaced(outlines);
  return counts;
}
