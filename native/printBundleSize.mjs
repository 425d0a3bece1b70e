// Prints the size of the Android export in dist/, from the file list that `expo export` writes.
import fs from 'node:fs';

function sumMegabytes(filePaths) {
  const sizes = [...new Set(filePaths)].map((filePath) => fs.statSync(`dist/${filePath}`).size);
  return Number((sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2));
}

const { bundle, assets } = JSON.parse(fs.readFileSync('dist/metadata.json')).fileMetadata.android;
const assetPaths = assets.map((asset) => asset.path);

console.table({
  bytecode: { MB: sumMegabytes([bundle]) },
  assets: { MB: sumMegabytes(assetPaths) },
  total: { MB: sumMegabytes([bundle, ...assetPaths]) },
});
