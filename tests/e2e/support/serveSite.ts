import { serveExportedSite } from '../../../scripts/dev/exportedSite';

/** Workers read the config after this, so they find the address in it. */
export default async function serveSite() {
  process.env.NIGHTJAR_URL ??= await serveExportedSite();
}
