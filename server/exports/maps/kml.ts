import Mustache from 'mustache';
import { MAP_NOTICE, NOT_FOR_NAVIGATION } from '../words';
import type { Place } from './places';
import type { Shape } from './shapes';

// A viewer's own balloon would show the name as HTML, so this one shows only the description.
// KML writes colours as opacity, blue, green, red.
const template = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
  <name>{{title}}</name>
  <description>${MAP_NOTICE}</description>
  <styleUrl>#lagan</styleUrl>
  <Style id="lagan">
    <LineStyle><color>ff917c00</color><width>3</width></LineStyle>
    <PolyStyle><color>40c1ac00</color></PolyStyle>
    <BalloonStyle><text>$[description]</text></BalloonStyle>
  </Style>
  {{#placemarks}}
  <Placemark>
    <name>{{name}}</name>
    <description>{{balloon}}</description>
    <styleUrl>#lagan</styleUrl>
    <ExtendedData><Data name="kind"><value>{{kind}}</value></Data></ExtendedData>
    {{#point}}
    <Point><coordinates>{{.}}</coordinates></Point>
    {{/point}}
    {{^point}}
    <MultiGeometry>
      {{#lines}}
      <LineString><tessellate>1</tessellate><coordinates>{{.}}</coordinates></LineString>
      {{/lines}}
      {{#rings}}
      <Polygon>
        <tessellate>1</tessellate>
        <outerBoundaryIs><LinearRing><coordinates>{{.}}</coordinates></LinearRing></outerBoundaryIs>
      </Polygon>
      {{/rings}}
    </MultiGeometry>
    {{/point}}
  </Placemark>
  {{/placemarks}}
</Document>
</kml>
`;

// Viewers read a description as HTML, so its text is escaped here, and once more as XML.
const balloonTemplate = `<h3>{{name}}</h3><p>{{details}}</p><p>${NOT_FOR_NAVIGATION}</p>`;

// XML has no way to write most of these, and one of them makes a viewer refuse the whole file.
const unfitForXml = /[^\P{Control}\t\n\r]|\p{Noncharacter_Code_Point}/gu;

const coordinatesOf = (path: number[][]) => path.map(pair => pair.join(',')).join(' ');

function geometryOf(shape: Shape) {
  switch (shape.type) {
    case 'Point':
      return { point: coordinatesOf([shape.coordinates]) };
    case 'MultiLineString':
      return { lines: shape.coordinates.map(coordinatesOf) };
    case 'MultiPolygon':
      return { rings: shape.coordinates.map(([outline]) => coordinatesOf(outline)) };
  }
}

export function writeKml(title: string, places: Place[]): string {
  const placemarks = places.map(place => ({
    name: place.name,
    kind: place.kind,
    balloon: Mustache.render(balloonTemplate, place),
    ...geometryOf(place.shape),
  }));
  return Mustache.render(template, { title, placemarks }).replace(unfitForXml, ' ');
}
