/** With both variables set, the flows use those servers instead of starting their own. */
export const USES_RUNNING_SERVERS = Boolean(process.env.E2E_APP_URL && process.env.E2E_API_URL);

export const APP_URL = process.env.E2E_APP_URL ?? 'http://127.0.0.1:8090';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8091';
