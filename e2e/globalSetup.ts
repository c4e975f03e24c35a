import { servePreview } from '../scripts/servePreview';

export default async function startPreviewServer() {
  const { url, server } = await servePreview();
  process.env.PREVIEW_URL = url;
  return () => void server.close();
}
