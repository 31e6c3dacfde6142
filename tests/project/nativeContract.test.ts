import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import {
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/lib/notifications/postedNotification';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/alert-device');
const KOTLIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main/java');
const MODULE_ENTRY = path.join(MODULE_DIRECTORY, 'index.ts');

const ENUMS = [
  'CallType',
  'Channel',
  'ExitReason',
  'Permission',
  'PlaybackOutcome',
  'SettingsPage',
];
const ARGUMENTS = ['ChannelPattern', 'FallbackPlan', 'PlaybackRequest', 'Segment', 'ServiceStatus'];
const RESULTS = [
  'DeviceStatus',
  'InstalledApp',
  'NotificationMessage',
  'PostedNotification',
  'ProcessInfo',
];

/** The sorted names of each part of the interface, such as the functions or one record's fields. */
type Contract = Record<string, string[]>;

function sortContract(entries: [string, string[]][]): Contract {
  return Object.fromEntries(entries.map(([part, names]) => [part, [...names].sort()]));
}

function findMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '');
}

function readTypeScriptContract(): Contract {
  const program = ts.createProgram([MODULE_ENTRY], {
    strict: true,
    types: [],
    module: ts.ModuleKind.Preserve,
    paths: { '@/*': [path.join(ROOT_DIRECTORY, '*')] },
  });
  const checker = program.getTypeChecker();
  const declarations = program
    .getSourceFiles()
    .filter((file) => !file.isDeclarationFile && !file.fileName.includes('node_modules'))
    .flatMap((file) => [...file.statements])
    .filter((node) => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node));

  function getType(name: string) {
    const declaration = declarations.find((node) => node.name.text === name);
    if (!declaration) throw new Error(`TypeScript declares no type named ${name}`);
    return checker.getTypeAtLocation(declaration.name);
  }

  const listFields = (type: ts.Type) => type.getProperties().map((field) => field.name);
  const listMembers = (type: ts.Type) => (type.isUnion() ? type.types : [type]);
  const listValues = (type: ts.Type) =>
    listMembers(type).flatMap((member) => (member.isStringLiteral() ? [member.value] : []));

  function listVariants(name: string, tagField: string) {
    return listMembers(getType(name)).map((member) => {
      const tag = listValues(checker.getTypeOfSymbol(member.getProperty(tagField)!));
      return `${tag}: ${listFields(member).sort()}`;
    });
  }

  function listAddedFields(name: string, baseName: string) {
    const baseFields = listFields(getType(baseName));
    return listFields(getType(name)).filter((field) => !baseFields.includes(field));
  }

  const functions = getType('AlertDeviceFunctions')
    .getProperties()
    .map((symbol) => {
      const signature = checker.getTypeOfSymbol(symbol).getCallSignatures()[0]!;
      const prefix = signature.getReturnType().symbol?.name === 'Promise' ? 'async ' : '';
      return `${prefix}${symbol.name}(${signature.parameters.map(({ name }) => name)})`;
    });
  const entrySource = readFileSync(MODULE_ENTRY, 'utf8');

  return sortContract([
    ['moduleName', findMatches(entrySource, /requireNativeModule<\w+>\('(\w+)'\)/g)],
    ['taskName', findMatches(entrySource, /HEADLESS_TASK_NAME = '(\w+)'/g)],
    ['limits', [`${MAX_TEXT_LENGTH},${MAX_LINE_LENGTH},${MAX_LINE_COUNT}`]],
    ['functions', functions],
    ['moduleEvents', listFields(getType('AlertDeviceEvents'))],
    ['DeviceEventPayload', listVariants('DeviceEventPayload', 'type')],
    ['DeviceEvent', listAddedFields('DeviceEvent', 'DeviceEventPayload')],
    ['EntitlementResult', listVariants('EntitlementResult', 'status')],
    ['ProductResult', listAddedFields('ProductResult', 'EntitlementResult')],
    ...ENUMS.map((name): [string, string[]] => [name, listValues(getType(name))]),
    ...[...ARGUMENTS, ...RESULTS, 'NativeTexts', 'NativeTimeZone'].map(
      (name): [string, string[]] => [name, listFields(getType(name))],
    ),
  ]);
}

function readKotlinSource() {
  return readdirSync(KOTLIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.kt'))
    .map((file) => readFileSync(path.join(KOTLIN_DIRECTORY, file), 'utf8'))
    .join('\n');
}

function parseKotlinContract(source: string): Contract {
  // ktlint indents every line of a top-level declaration but its first and its closing bracket.
  const declarations = source.split(/^(?=[a-z@/])/m);
  const findDeclaration = (start: string) =>
    declarations.find((declaration) => declaration.startsWith(start)) ?? '';
  const findPayload = (name: string) => findDeclaration(`fun ${name}.toPayload(`);
  const listKeys = (code: string) => findMatches(code, /"(\w+)" to /g);
  const listValues = (name: string) =>
    findMatches(findDeclaration(`enum class ${name}(`), /^ {2}[A-Z_]+\("(\w+)"\)/gm);
  const listRecordFields = (name: string) =>
    findMatches(findDeclaration(`class ${name}Record(`), /@Field var (\w+)/g);
  const getLimit = (name: string) => findMatches(source, new RegExp(`val ${name} = (\\d+)`, 'g'));

  function listVariants(name: string, tagField: string) {
    return findPayload(name)
      .split('mapOf(')
      .flatMap((branch) =>
        findMatches(branch, new RegExp(`"${tagField}" to "(\\w+)"`, 'g')).map(
          (tag) => `${tag}: ${listKeys(branch).sort()}`,
        ),
      );
  }

  const functionPattern =
    /\b(Async)?Function\("(\w+)"\)(?:\.SuspendBody<.+?>)? \{(?:([\w\s:,<>]*)->)?/g;
  const functions = [...source.matchAll(functionPattern)].map(
    ([, asyncPrefix, name, parameters = '']) =>
      `${asyncPrefix ? 'async ' : ''}${name}(${findMatches(parameters, /(\w+):/g)})`,
  );
  const signals = listValues('Signal').map((type) => `${type}: type`);

  return sortContract([
    ['moduleName', findMatches(source, /\bName\("(\w+)"\)/g)],
    ['taskName', findMatches(source, /HEADLESS_TASK_NAME = "(\w+)"/g)],
    ['limits', [['MAX_TEXT_LENGTH', 'MAX_LINE_LENGTH', 'MAX_LINE_COUNT'].map(getLimit).join()]],
    ['functions', functions],
    ['moduleEvents', findMatches(findMatches(source, /\bEvents\((.+)\)/g).join(), /"(\w+)"/g)],
    ['DeviceEventPayload', [...listVariants('DeviceEvent', 'type'), ...signals]],
    ['DeviceEvent', listKeys(findPayload('QueuedEvent'))],
    ['EntitlementResult', listVariants('EntitlementResult', 'status')],
    ['ProductResult', listKeys(findPayload('ProductResult'))],
    ['NativeTexts', listValues('NativeText')],
    ['NativeTimeZone', listKeys(findPayload('TimeZone'))],
    ...ENUMS.map((name): [string, string[]] => [name, listValues(name)]),
    ...ARGUMENTS.map((name): [string, string[]] => [name, listRecordFields(name)]),
    ...RESULTS.map((name): [string, string[]] => [name, listKeys(findPayload(name))]),
  ]);
}

const typeScriptContract = readTypeScriptContract();
const kotlinSource = readKotlinSource();

test('Kotlin and TypeScript use the same names', () => {
  expect(parseKotlinContract(kotlinSource)).toEqual(typeScriptContract);
});

test('no part of the contract is empty', () => {
  const emptyParts = Object.entries(typeScriptContract).filter(([, names]) => names.length === 0);

  expect(emptyParts).toEqual([]);
});

test('Kotlin sends each module event that TypeScript declares, and no other', () => {
  const sentEvents = findMatches(kotlinSource, /sendEvent\("(\w+)"/g).sort();

  expect(sentEvents).toEqual(typeScriptContract.moduleEvents);
});

test('every class that the manifest and the module config name exists', () => {
  const configuration = ['android/src/main/AndroidManifest.xml', 'expo-module.config.json']
    .map((file) => readFileSync(path.join(MODULE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const classNames = findMatches(configuration, /"app\.beckon\.alertdevice\.platform\.(\w+)"/g);
  const componentClasses = findMatches(
    kotlinSource,
    /^class (\w+) : (?:Module|\w*Service|BroadcastReceiver)\(\)/gm,
  );

  expect(classNames.sort()).toEqual(componentClasses.sort());
});

test.each([
  ['a renamed function', 'Function("saveTone")', 'Function("storeTone")', 'functions'],
  ['a synchronous function', 'AsyncFunction("restore")', 'Function("restore")', 'functions'],
  [
    'a missing parameter',
    'toneKey: String, wavBytes: ByteArray ->',
    'toneKey: String ->',
    'functions',
  ],
  ['a renamed module event', 'Events("onEventsQueued"', 'Events("onQueued"', 'moduleEvents'],
  ['a renamed event type', '("alarmFired")', '("alarmRang")', 'DeviceEventPayload'],
  ['a renamed event field', '"isByUser" to', '"byUser" to', 'DeviceEventPayload'],
  ['a renamed enum value', '("cameraInUse")', '("cameraBusy")', 'PlaybackOutcome'],
  ['a renamed argument field', '@Field var delayMs', '@Field var delay', 'PlaybackRequest'],
  ['a missing result field', '"hasTorch" to hasTorch,', '', 'DeviceStatus'],
  ['a changed limit', 'MAX_LINE_COUNT = 25', 'MAX_LINE_COUNT = 26', 'limits'],
])('%s in Kotlin breaks the contract', (_description, original, replacement, expectedPart) => {
  const contract = parseKotlinContract(kotlinSource.replace(original, replacement));

  const differingParts = Object.keys(contract).filter(
    (part) => String(contract[part]) !== String(typeScriptContract[part]),
  );

  expect(differingParts).toEqual([expectedPart]);
});
