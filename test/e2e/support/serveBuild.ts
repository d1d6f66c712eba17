import { startStaticServer } from '../../../scripts/staticServer';

/** Serves the static build, unless E2E_BASE_URL points to a running dev server. */
export default async function serveBuild() {
  if (process.env.E2E_BASE_URL) return undefined;
  const server = await startStaticServer('dev/dist');
  process.env.E2E_BASE_URL = server.url;
  return server.stopServer;
}
