export const COMPANY_SCHEMA: string[] = [];
