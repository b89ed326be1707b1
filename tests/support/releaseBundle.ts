import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../frontend/dist');

type Platform = 'ios' | 'android';
type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
};

/** Locates the files that `npm run build` exported for a platform. */
export function findReleaseFiles(platform: Platform) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const { bundle, assets } = fileMetadata[platform];
  return {
    bytecodeFile: path.join(EXPORT_DIRECTORY, bundle),
    fontFiles: assets
      .filter(({ ext }) => ext === 'ttf')
      .map((asset) => path.join(EXPORT_DIRECTORY, asset.path)),
  };
}
