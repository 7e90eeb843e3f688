import type { Coordinates } from '@patrol/domain/rules/distance';
import { type MapBounds, MAX_LABEL_WIDTH } from '../../adapters/maps.ts';

interface LabelledPoint extends Coordinates {
  label: string;
  /** If its label has no room, the later points under the label join its cluster. */
  isProminent?: boolean;
}

/** A rectangle on the screen, given by its centre. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface LabelLayout {
  side: 'below' | 'above';
  lineCount: number;
}

export interface Cluster<Point> {
  /** The first member gives the cluster its position and appearance. */
  members: [Point, ...Point[]];
  /** Undefined if the label fits nowhere. */
  labelLayout: LabelLayout | undefined;
}

interface PinGroup<Point = LabelledPoint> extends Pick<Cluster<Point>, 'members'> {
  pinBox: Box;
}

export const PIN_SIZE = 26;
export const MAX_LABEL_LINE_COUNT = 2;
/** In order of preference. */
const LABEL_LAYOUTS: LabelLayout[] = [
  { side: 'below', lineCount: MAX_LABEL_LINE_COUNT },
  { side: 'above', lineCount: MAX_LABEL_LINE_COUNT },
  { side: 'below', lineCount: 1 },
  { side: 'above', lineCount: 1 },
];
const LABEL_LINE_HEIGHT = 18;
const AVERAGE_CHARACTER_WIDTH = 7;
const TILE_SIZE = 512;
/** About 50 m, which limits the zoom when all points coincide. */
const BOUNDS_MARGIN_DEGREES = 0.0005;
const MAX_MERCATOR_LATITUDE = 85;
const WORLD_BOUNDS: MapBounds = [-120, -40, 140, 65];

function clampLatitude(lat: number): number {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
}

export function getBounds(points: Coordinates[]): MapBounds {
  if (points.length === 0) return WORLD_BOUNDS;
  const latitudes = points.map(({ lat }) => clampLatitude(lat));
  const longitudes = points.map(({ lng }) => lng);
  return [
    Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES,
    Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES,
    Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES,
    Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES,
  ];
}

/** Applies the Web Mercator projection. */
function getPinBox({ lat, lng }: Coordinates, zoom: number): Box {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((clampLatitude(lat) * Math.PI) / 180));
  return { x: (worldSize * lng) / 360, y: (-worldSize * mercatorY) / (2 * Math.PI), width: PIN_SIZE, height: PIN_SIZE };
}

function getLabelBox({ pinBox, members }: PinGroup, { side, lineCount }: LabelLayout): Box {
  const lineLengths = members.slice(0, lineCount).map(({ label }) => label.length);
  const width = Math.min(MAX_LABEL_WIDTH, Math.max(...lineLengths) * AVERAGE_CHARACTER_WIDTH);
  const height = lineLengths.length * LABEL_LINE_HEIGHT;
  const offsetY = (PIN_SIZE + height) / 2 + 1;
  return { x: pinBox.x, y: pinBox.y + (side === 'below' ? offsetY : -offsetY), width, height };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function findFreeLayout(group: PinGroup, layouts: LabelLayout[], occupiedBoxes: Box[], otherGroups: PinGroup[]) {
  const boxes = [...occupiedBoxes, ...otherGroups.map(({ pinBox }) => pinBox)];
  return layouts.find((layout) => {
    const labelBox = getLabelBox(group, layout);
    return !boxes.some((box) => isOverlapping(box, labelBox));
  });
}

function selectLabelLayout(group: PinGroup, occupiedBoxes: Box[], laterGroups: PinGroup[]): LabelLayout | undefined {
  const layout = findFreeLayout(group, LABEL_LAYOUTS, occupiedBoxes, laterGroups);
  if (layout !== undefined || !group.members[0].isProminent) return layout;
  const singleLineLayouts = LABEL_LAYOUTS.filter(({ lineCount }) => lineCount === 1);
  const prominentGroups = laterGroups.filter(({ members }) => members[0].isProminent);
  return findFreeLayout(group, singleLineLayouts, occupiedBoxes, prominentGroups);
}

/** Merges points whose pins would overlap at `zoom`, and hides labels that would. Earlier points take precedence. */
export function clusterPoints<Point extends LabelledPoint>(points: Point[], zoom: number): Cluster<Point>[] {
  const groups: PinGroup<Point>[] = [];
  for (const point of points) {
    const pinBox = getPinBox(point, zoom);
    const group = groups.find((candidate) => isOverlapping(candidate.pinBox, pinBox));
    if (group === undefined) groups.push({ pinBox, members: [point] });
    else group.members.push(point);
  }

  const clusters: Cluster<Point>[] = [];
  const occupiedBoxes: Box[] = [];
  const pendingGroups = new Set(groups);
  for (const group of pendingGroups) {
    pendingGroups.delete(group);
    const labelLayout = selectLabelLayout(group, occupiedBoxes, [...pendingGroups]);
    occupiedBoxes.push(group.pinBox);
    if (labelLayout !== undefined) {
      const labelBox = getLabelBox(group, labelLayout);
      occupiedBoxes.push(labelBox);
      for (const coveredGroup of [...pendingGroups].filter(({ pinBox }) => isOverlapping(pinBox, labelBox))) {
        pendingGroups.delete(coveredGroup);
        group.members.push(...coveredGroup.members);
      }
    }
    clusters.push({ members: group.members, labelLayout });
  }
  return clusters;
}
