// Enforces the import and layering rules of docs/architecture.md.

const APPS = ['server', 'hub', 'mobile', 'console'];
const TOOLING = ['dev', 'test', 'bench'];

const ENVIRONMENT_BRANCHES = [
  {
    selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
    message:
      'Entry points pass dependencies in. Product code does not branch on the environment.',
  },
];

const MISSING_FROM_HERMES = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|supportedValuesOf)$/]",
    message: 'Hermes does not implement this Intl API.',
  },
  {
    selector: "NewExpression[callee.name='URL']",
    message:
      "React Native's URL does not validate input and joins paths differently.",
  },
];

const CLOCK_READS = [
  {
    selector:
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Temporal'][property.name='Now']",
    message: 'Take the time as a parameter or from the injected Clock.',
  },
];

const COLOR_LITERALS = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$/i]',
    message: 'Color values belong in mobile/src/theme.',
  },
];

const SQL_TEMPLATES = [
  {
    selector: "TaggedTemplateExpression[tag.name='sql']",
    message: 'SQL belongs in a *Queries.ts file.',
  },
];

function restrictSyntax(files, restrictions, ignores) {
  return {
    files,
    ignores,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...ENVIRONMENT_BRANCHES,
        ...restrictions,
      ],
    },
  };
}

function restrictImports(files, group, message) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group, message, allowTypeImports: true }] },
      ],
    },
  };
}

export const architectureRules = [
  {
    files: [`{domain,${APPS}}/**/*.{ts,tsx}`],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...['domain', ...APPS].map(target => ({
              target,
              from: [...APPS, ...TOOLING].filter(
                directory => directory !== target,
              ),
              message:
                'A product workspace imports only @lintel/domain from the others.',
            })),
            {
              target: 'mobile/src',
              from: 'mobile/native',
              message: 'The entry point passes adapters in.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{domain,mobile}/src/**/*.{ts,tsx}'],
    rules: { 'import-x/no-nodejs-modules': 'error' },
  },
  restrictSyntax(['{hub,console}/src/**/*.{ts,tsx}'], []),
  restrictSyntax(
    ['domain/src/**/*.ts'],
    [...MISSING_FROM_HERMES, ...CLOCK_READS],
  ),
  restrictSyntax(['mobile/{src,native}/**/*.{ts,tsx}'], MISSING_FROM_HERMES),
  restrictSyntax(
    ['mobile/{src,native}/**/*.{ts,tsx}'],
    [...MISSING_FROM_HERMES, ...COLOR_LITERALS],
    ['mobile/src/theme/**'],
  ),
  restrictSyntax(['server/src/**/*.ts'], CLOCK_READS, [
    'server/src/core/clock.ts',
  ]),
  restrictSyntax(
    ['server/src/**/*.ts'],
    [...CLOCK_READS, ...SQL_TEMPLATES],
    ['server/src/core/clock.ts', '**/*Queries.ts'],
  ),
  restrictImports(
    ['domain/src/**/*.ts'],
    ['react', 'react-*'],
    'The domain package does not depend on React.',
  ),
  restrictImports(
    ['mobile/src/{screens,components}/**/*.{ts,tsx}'],
    ['**/api/**', 'axios'],
    'Screens and components call the API through hooks.',
  ),
  restrictImports(
    ['mobile/src/{api,store,services}/**/*.{ts,tsx}'],
    ['**/screens/**', '**/components/**', '**/hooks/**'],
    'The data layer does not depend on the UI.',
  ),
  restrictImports(
    ['server/src/**/*Routes.ts'],
    ['**/*Queries'],
    'Routes call services, which call queries.',
  ),
  restrictImports(
    ['server/src/**/*Queries.ts'],
    ['**/*Service', '**/*Routes'],
    'Queries do not depend on services or routes.',
  ),
];
