export const PORTS = {
  server: 4000,
  backoffice: 5173,
  preview: 5174,
  metro: 8081,
};

export const SERVER_URL = `http://localhost:${PORTS.server}`;

/** Also the development server's public address: it forwards the API's paths to the server. */
export const BACKOFFICE_URL = `http://localhost:${PORTS.backoffice}`;
