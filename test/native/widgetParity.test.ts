import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, snakeCase } from 'es-toolkit';

import { WIDGET_SNAPSHOT_VERSION } from '@/lib/widgets/widgetSnapshot';
import { WIDGET_URL } from '@/lib/widgets/widgetUrl';
import { COLORS } from '@/theme/colors';

const ANDROID_DIRECTORY = 'modules/glance-widgets/android/src/main';

function readSource(file: string): string {
  return readFileSync(path.join(__dirname, '../..', file), 'utf8');
}

function readSwift(name: string): string {
  return readSource(`targets/widget/${name}.swift`);
}

function readKotlin(name: string): string {
  return readSource(`${ANDROID_DIRECTORY}/java/expo/modules/glancewidgets/${name}.kt`);
}

function listCaptures(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Maps the first capture group of each match to the second. */
function mapCaptures(source: string, pattern: RegExp): Record<string, string> {
  return Object.fromEntries([...source.matchAll(pattern)].map(([, key, value]) => [key, value]));
}

/** Rewrites a Swift or Kotlin type in TypeScript's notation. */
function normalizeType(type: string): string {
  return type
    .replace(/^(?:\[|List<)(\w+)[\]>]/, '$1[]')
    .replace(/^String\b/, 'string')
    .replace(/^IsoDate\b/, 'string')
    .replace(/^Int\b/, 'number');
}

/** Returns the type of each field, by declaration name and field name. */
function parseDeclarations(source: string, declarationPattern: RegExp, fieldPattern: RegExp) {
  return mapValues(mapCaptures(source, declarationPattern), (body) =>
    mapValues(mapCaptures(body, fieldPattern), normalizeType),
  );
}

describe('the widget snapshot', () => {
  const typeScript = readSource('src/lib/widgets/widgetSnapshot.ts');
  const swift = readSwift('WidgetSnapshot');
  const kotlin = readKotlin('WidgetSnapshot');
  const expectedFields = parseDeclarations(
    typeScript,
    /interface (\w+) \{(.*?)^\}/gms,
    /^ {2}(\w+\??): (.+);$/gm,
  );
  const [stateUnion = ''] = listCaptures(typeScript, /type WidgetDayState =([^;]+);/g);
  const expectedStates = listCaptures(stateUnion, /'(\w+)'/g);

  it('is parsed from the TypeScript source', () => {
    expect(expectedFields.WidgetSnapshot).toMatchObject({ version: 'number', days: 'WidgetDay[]' });
    expect(expectedStates).toContain('tasks');
  });

  it('has the same fields in Swift', () => {
    const fields = parseDeclarations(
      swift,
      /struct (\w+): Decodable \{(.*?)\}/gs,
      /(?:let|var) (\w+): (.+)/g,
    );

    expect(fields).toEqual(expectedFields);
  });

  it('has the same fields in Kotlin', () => {
    const fields = parseDeclarations(
      kotlin,
      /data class (\w+)\((.*?)\)/gs,
      /va[lr] (\w+): ([^,\s]+)/g,
    );

    expect(fields).toEqual(expectedFields);
  });

  it('has each Kotlin field decoded from the JSON key of the same name', () => {
    const fieldNames = Object.values(expectedFields).flatMap(Object.keys);

    const keysByField = mapCaptures(
      readKotlin('SnapshotDecoder'),
      /(\w+) = .*json\.get\w+\("(\w+)"\)/g,
    );

    expect(keysByField).toEqual(Object.fromEntries(fieldNames.map((name) => [name, name])));
  });

  it('has the same day states in Swift', () => {
    expect(listCaptures(swift, /case (\w+)/g)).toEqual(expectedStates);
  });

  it('has the same day states in Kotlin', () => {
    expect(listCaptures(kotlin, /[A-Z_]+\("(\w+)"\)/g)).toEqual(expectedStates);
  });

  it('has the same version in Swift and Kotlin', () => {
    expect(swift).toContain(`widgetSnapshotVersion = ${WIDGET_SNAPSHOT_VERSION}\n`);
    expect(kotlin).toContain(`WIDGET_SNAPSHOT_VERSION = ${WIDGET_SNAPSHOT_VERSION}\n`);
  });
});

describe('the native widgets', () => {
  it('open the URL that the app handles', () => {
    expect(readSwift('JotdayWidgetBundle')).toContain(`"${WIDGET_URL}"`);
    expect(readKotlin('WidgetComponents')).toContain(`"${WIDGET_URL}"`);
  });

  describe.each(['surface', 'text', 'secondaryText', 'accent'] as const)('the %s color', (name) => {
    const light = COLORS.light[name];
    const dark = COLORS.dark[name];

    it('equals the theme in Swift', () => {
      expect(readSwift('WidgetTheme')).toContain(
        `${name} = ThemeColor(light: "${light}", dark: "${dark}")`,
      );
    });

    it('equals the theme in Kotlin', () => {
      expect(readKotlin('WidgetTheme')).toContain(
        `${name} = createThemeColor(light = "${light}", dark = "${dark}")`,
      );
    });

    it('equals the theme in the Android picker previews', () => {
      const tag = `<color name="widget_${snakeCase(name)}">`;

      expect(readSource(`${ANDROID_DIRECTORY}/res/values/colors.xml`)).toContain(tag + light);
      expect(readSource(`${ANDROID_DIRECTORY}/res/values-night/colors.xml`)).toContain(tag + dark);
    });
  });
});
