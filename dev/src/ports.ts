export const SERVER_PORT = Number(process.env.PORT ?? 3000);
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
