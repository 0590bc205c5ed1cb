module.exports = {
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      // The Scene type already gives each `run` method its signature.
      files: ['screenshots/scenes/*.ts'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
    },
  ],
};
