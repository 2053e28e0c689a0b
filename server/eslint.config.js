import js from '@eslint/js';
import typescript from 'typescript-eslint';

function restrictImports(files, group) {
  const message = 'Imports run one way: routes → service → repository.';
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: [...group, '**/dev/**', '**/test/**'], message }],
        },
      ],
    },
  };
}

export default typescript.config(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(
    ['src/modules/**/*{r,R}outes.ts'],
    ['*repository', 'drizzle-orm'],
  ),
  restrictImports(
    ['src/modules/**/*{s,S}ervice.ts'],
    ['*routes', 'drizzle-orm'],
  ),
  restrictImports(
    ['src/modules/**/*{r,R}epository.ts'],
    ['*routes', '*service'],
  ),
);
