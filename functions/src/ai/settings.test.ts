import {getAiSettings} from './settings';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['no address', {AI_BASE_URL: '', AI_MODEL: 'model'}],
  ['no model', {AI_BASE_URL: 'https://ai.example/v1', AI_MODEL: ''}],
  ['an unencrypted remote address', {AI_BASE_URL: 'http://ai.example/v1', AI_MODEL: 'model'}],
])('reports %s as not configured', (_description, environment) => {
  jest.replaceProperty(process, 'env', environment);

  expect(getAiSettings).toThrow(expect.objectContaining({details: {reason: 'notConfigured'}}));
});
