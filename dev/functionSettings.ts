import {getFunctionUrl, getLoopbackUrl, LOOPBACK_HOST, PORTS} from './ports';

/** The parameters of the emulated functions. Each address is a server that dev/ starts. */
export const FUNCTION_SETTINGS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: String(PORTS.smtp),
  SMTP_USER: '',
  MAIL_FROM_ADDRESS: 'mail@pitchfolio.example',
  AI_BASE_URL: `${getLoopbackUrl(PORTS.ai)}/v1`,
  AI_MODEL: 'fake-model',
  AI_TOKEN_LIMIT_PARAMETER: 'max_completion_tokens',
  SIGN_IN_PAGE_URL: getFunctionUrl('signInPage'),
};

export const FUNCTION_SECRETS = {
  SMTP_PASSWORD: 'emulator-smtp-password',
  AI_API_KEY: 'emulator-ai-key',
  BOUNCE_SECRET: 'emulator-bounce-secret-0123456789abcdef',
};
