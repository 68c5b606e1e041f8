// Draws every app icon from public/icon.svg. Run it after changing that file.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const icon = await readFile('public/icon.svg', 'utf8');
// Android crops an adaptive icon to its middle two thirds, and gives it its own ground.
const mark = icon.replace(/<rect id="ground".*\/>/, '').replace('0 0 512 512', '-96 -96 704 704');

const outputs = [
  ['assets/icon.png', icon, 1024],
  ['assets/mark.png', mark, 1024],
  ['public/icon-512.png', icon, 512],
  ['public/icon-192.png', icon, 192],
];
for (const [path, svg, size] of outputs) {
  await sharp(new TextEncoder().encode(svg), { density: 288 }).resize(size).png({ palette: true }).toFile(path);
}
