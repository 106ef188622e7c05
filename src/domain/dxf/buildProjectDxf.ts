import { Colors, DxfWriter, point3d, Units } from '@tarikjabiri/dxf';
import type { Collection } from '../collection';
import { assertProjectIsUnblocked, buildDrawing, type Drawing } from '../drawing';
import type { SinkGroupGeometry } from '../geometry';
import { formatSize } from '../length';
import type { Project } from '../project';
import { addOutline, addRectangle } from './contours';
import { addText, TEXT_HEIGHT_MM } from './text';

export const DXF_MIME_TYPE = 'image/vnd.dxf';

const LAYER_COLORS = {
  OUTLINE: Colors.White,
  CUTOUTS: Colors.Red,
  HOLES: Colors.Magenta,
  UPSTANDS: Colors.Green,
  BUILD_UP: Colors.Blue,
  NOTES: Colors.Cyan,
};
const PART_GAP_MM = 60;
const NOTE_PITCH_MM = 2 * TEXT_HEIGHT_MM;

/** Lays the parts flat and apart, behind the top, so that no two contours share a line. */
function addParts(writer: DxfWriter, { parts, geometry }: Drawing): void {
  // `parts` lists the top, then the upstands, then the build-up strips.
  const layerNames = ['OUTLINE', ...geometry.upstands.map(() => 'UPSTANDS')];
  let y = 0;
  for (const [index, { name, lengthMm, widthMm, thicknessMm }] of parts.entries()) {
    writer.setCurrentLayerName(layerNames[index] ?? 'BUILD_UP');
    addRectangle(writer, { x: 0, y, width: lengthMm, height: widthMm });
    writer.setCurrentLayerName('NOTES');
    const size = formatSize([lengthMm, widthMm, thicknessMm], 'mm');
    addText(writer, `${name} ${size}`, 0, y + widthMm + TEXT_HEIGHT_MM / 2);
    y += widthMm + PART_GAP_MM;
  }
}

function addOpenings(writer: DxfWriter, sinks: SinkGroupGeometry): void {
  const { cutout } = sinks;
  if (cutout) {
    writer.setCurrentLayerName('CUTOUTS');
    sinks.centerXsMm.forEach(xMm => addOutline(writer, cutout, xMm, sinks.centerYMm));
  }
  writer.setCurrentLayerName('HOLES');
  for (const { xMm, yMm, diameterMm } of [...sinks.drainHoles, ...sinks.faucetHoles]) {
    writer.addCircle(point3d(xMm, yMm), diameterMm / 2);
  }
}

function addNotes(writer: DxfWriter, { projectName, specification, warnings }: Drawing): void {
  const lines = [
    'FRONT EDGE. Seen from above, 1:1 in mm. Finished sizes, without tool offset.',
    projectName,
    ...specification.map(({ label, value }) => `${label}: ${value}`),
    ...warnings.map(({ title, detail }) => `Warning: ${title}. ${detail ?? ''}`.trim()),
    'Preliminary. Check all dimensions on site.',
  ];
  writer.setCurrentLayerName('NOTES');
  lines.forEach((line, index) => addText(writer, line, 0, -(index + 1) * NOTE_PITCH_MM));
}

/** The origin is the top's front left corner. Throws for a blocked project. */
export function buildProjectDxf(project: Project, collection: Collection): string {
  assertProjectIsUnblocked(project, collection);
  const drawing = buildDrawing(project, collection, 'mm');
  const writer = new DxfWriter();
  writer.setUnits(Units.Millimeters);
  writer.setVariable('$MEASUREMENT', { 70: 1 });
  // Without this variable ezdxf ignores the file's version, and does not read its text as UTF-8.
  writer.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  for (const [name, color] of Object.entries(LAYER_COLORS)) {
    writer.addLayer(name, color, 'Continuous');
  }
  addParts(writer, drawing);
  if (drawing.geometry.sinkGroup) {
    addOpenings(writer, drawing.geometry.sinkGroup);
  }
  addNotes(writer, drawing);
  return writer.stringify();
}
