/** @type {import('jest').Config} */
module.exports = {
  testPathIgnorePatterns: ['/node_modules/', '/test/integration/'],
  restoreMocks: true,
  transform: {
    '\\.[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true },
          target: 'es2022',
        },
      },
    ],
  },
  // Nest ships only ES modules, which Jest must transform.
  transformIgnorePatterns: ['/node_modules/(?!@nestjs/)'],
};
