// No compiler has seen the Swift and Kotlin files. These tests parse them and hold them to the app.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

import { WIDGET, WIDGET_NOTES } from '@Constants/strings/widget';
import { DARK_THEME, LIGHT_THEME } from '@Constants/theme';
import { TODAY_LINK, WIDGET_GRIDS } from '@Constants/widget';
import { refreshWidget } from '@Services/widget';
import { createDDay } from '@Store/actions/dDays';

import { SHARED_KEYS } from '../../../platform/phone/widget/sharedStorageHost';
import { addTask, openPlanner } from '../../support/testPlanner';

const GRAMMARS = { swift: 'swift', kt: 'kotlin', ts: 'typescript' };

const NATIVE_FILES = ['modules', 'targets']
  .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => join(root, file)))
  .filter((file) => /\.(swift|kt)$/.test(file) && !/\bbuild\b/.test(file));

const parsers = {};

beforeAll(async () => {
  await Parser.init();
  for (const [extension, name] of Object.entries(GRAMMARS)) {
    const grammar = readFileSync(`node_modules/tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
    parsers[extension] = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)));
  }
});

const parse = (file) => parsers[file.split('.').pop()].parse(readFileSync(file, 'utf8')).rootNode;

const swift = (name) => readFileSync(`targets/widget/${name}.swift`, 'utf8');

/** `{ TypeName: { field: 'its type, as written' } }` */
const typesIn = (file, declaration, member) =>
  Object.fromEntries(
    parse(file)
      .descendantsOfType(declaration)
      .map((type) => [
        type.childForFieldName('name').text,
        Object.fromEntries(
          type.descendantsOfType(member).map(({ text }) => text.match(/(\w+\??): (.*)/).slice(1)),
        ),
      ]),
  );

const swiftTypes = () =>
  typesIn('targets/widget/Snapshot.swift', 'class_declaration', 'property_declaration');

const SWIFT_NAMES = {
  string: 'String',
  Day: 'String',
  GoalColor: 'String',
  number: 'Int',
  Instant: 'Int',
};

const inSwift = (type) => {
  if (type.endsWith(' | null')) return `${inSwift(type.slice(0, -7))}?`;
  return type.endsWith('[]') ? `[${inSwift(type.slice(0, -2))}]` : (SWIFT_NAMES[type] ?? type);
};

/** As strict as Swift's decoder, which gives up on the whole text at one wrong value. */
const decodes = (value, type, types) => {
  if (type.endsWith('?')) return value === null || decodes(value, type.slice(0, -1), types);
  if (type.startsWith('[')) return value.every((item) => decodes(item, type.slice(1, -1), types));
  if (type === 'Int') return Number.isSafeInteger(value);
  if (type === 'String') return typeof value === 'string' && value.isWellFormed();
  return Object.entries(types[type]).every(([field, of]) => decodes(value[field], of, types));
};

it.each(NATIVE_FILES)('%s has no syntax error', (file) => {
  const tree = parse(file);
  expect(tree.descendantsOfType('ERROR').map(({ text }) => text)).toEqual([]);
  expect(tree.hasError).toBe(false);
});

it('notices a syntax error', () => {
  expect(parsers.swift.parse('struct A { let b: }').rootNode.hasError).toBe(true);
  expect(parsers.kt.parse('class A { fun b( }').rootNode.hasError).toBe(true);
});

describe('the Swift widget', () => {
  it('declares the same types as the app', () => {
    const declared = typesIn('app/Types/widget.ts', 'interface_declaration', 'property_signature');
    const shared = ['WidgetTask', 'WidgetDDay', 'WidgetDay', 'WidgetSnapshot', 'CheckOff'];
    const translated = shared.map((name) => [
      name,
      Object.fromEntries(Object.entries(declared[name]).map(([field, of]) => [field, inSwift(of)])),
    ]);
    expect(swiftTypes()).toEqual(Object.fromEntries(translated));
  });

  it('can decode what the app publishes, also a title with half an emoji', async () => {
    const planner = await openPlanner();
    await addTask(planner, 'Read 📚 \ud83d');
    await createDDay(planner, { title: '\udcda', targetDate: '2027-01-20', pinned: true });
    await refreshWidget(planner);
    const snapshot = JSON.parse(planner.device.widget.storage.get(SHARED_KEYS.snapshot));
    expect(snapshot.days[0].tasks[0].title).toBe('Read 📚 \ufffd');
    expect(decodes(snapshot, 'WidgetSnapshot', swiftTypes())).toBe(true);
  });

  it('uses the same keys, and writes only its own', () => {
    expect(swift('SharedStore')).toContain(`case ${Object.values(SHARED_KEYS).join(', ')}\n`);
    const writes = [...swift('SharedStore').matchAll(/\.set\(.*forKey: (.*)\)/g)];
    expect(writes.map(([, key]) => key)).toEqual(['Key.checkOffs.rawValue']);
  });

  it('has the same words, link and rows', () => {
    for (const [name, { title, line }] of Object.entries(WIDGET_NOTES)) {
      expect(swift('Face')).toMatch(
        RegExp(`${name} = Note\\(\\s*title: "${title}", line: "${line}"`),
      );
    }
    for (const words of [WIDGET.name, WIDGET.description, TODAY_LINK]) {
      expect(swift('TodayWidget')).toContain(`"${words}"`);
    }
    expect(swift('TodayView')).toContain(`rowsPerColumn = ${WIDGET_GRIDS.medium.rows}\n`);
  });

  it('has the same colours', () => {
    const colorsOf = ({ background, text, quiet, accent, goals }) => ({
      ...Object.fromEntries(Object.entries(goals).map(([name, { ring }]) => [name, ring])),
      background,
      text,
      quiet,
      accent: accent.text,
    });
    const found = [...swift('Palette').matchAll(/(\w+)\W+Color\(light: 0x(\w+), dark: 0x(\w+)\)/g)];
    const column = (index) => Object.fromEntries(found.map((row) => [row[1], `#${row[index]}`]));
    expect([column(2), column(3)]).toEqual([LIGHT_THEME, DARK_THEME].map(colorsOf));
  });
});
