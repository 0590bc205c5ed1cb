const config = require('./jest.config');

// The tests that need the emulators are those under __tests__/.
module.exports = {
  ...config,
  projects: config.projects.map(project => ({
    ...project,
    testMatch: [...project.testMatch, '!**/__tests__/**'],
  })),
};
