export const DEV_PORTS = { api: 3000, metro: 8081, preview: 8090, pdfRenderer: 8091 } as const;
