import { spawnSync } from 'child_process';

const IMPORT_ORDER_RULE = '@typescript-eslint/no-restricted-imports';

/** Returns the ids of the ESLint rules that `source` violates as the content of `path`. */
function listViolatedRules(path: string, source: string): string[] {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', '--stdin-filename', path],
    { input: `${source}\n`, encoding: 'utf8' },
  );
  const messages: { ruleId: string }[] = JSON.parse(stdout)[0].messages;
  return messages.map(message => message.ruleId);
}

it('rejects an upward import', () => {
  const source = "import '../components/ui/Button';";

  expect(listViolatedRules('src/api/example.ts', source)).toEqual([
    IMPORT_ORDER_RULE,
  ]);
});

it('accepts a downward import', () => {
  const source = "import '../../api/client';";

  expect(listViolatedRules('src/screens/scan/example.ts', source)).toEqual([]);
});

it('accepts an upward import of route parameter types', () => {
  const source =
    "export type { RootScreenProps } from '../../navigation/types';";

  expect(listViolatedRules('src/screens/scan/example.ts', source)).toEqual([]);
});

it('rejects an upward import of a value beside those types', () => {
  const source = "export { parseAppLink } from '../navigation/appLinks';";

  expect(listViolatedRules('src/store/example.ts', source)).toEqual([
    IMPORT_ORDER_RULE,
  ]);
});

it('rejects props without an interface', () => {
  const source =
    'export function Title({ text }: { text: string }) { return text; }';

  expect(listViolatedRules('src/components/Title.tsx', source)).toEqual([
    'no-restricted-syntax',
  ]);
});

it('rejects a text node inside a View', () => {
  const source = `
    import { View } from 'react-native';
    export const row = <View>{' '}</View>;`;

  expect(listViolatedRules('src/components/row.tsx', source)).toEqual([
    'react-native/no-raw-text',
  ]);
});
