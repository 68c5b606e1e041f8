export const DEFAULT_RELAY_PORT = 8080;
