import path from 'node:path';

import sharp from 'sharp';

const ASSETS = path.join(__dirname, '../assets');
const SIDE = 1024;
const NIGHT_BLUE = '#0B1020';

/** `markShare` is the mark's width as a share of the image's. */
type Icon = { name: string; markShare: number; background?: string };

const icons: Icon[] = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'icon', markShare: 0.72, background: NIGHT_BLUE },
  // A launcher's mask is sure to spare only the middle 66 of 108 parts.
  { name: 'adaptive-icon', markShare: 0.5 },
  // Android tints a themed icon by its alpha alone.
  { name: 'monochrome-icon', markShare: 0.5 },
  { name: 'splash', markShare: 1 },
];

async function draw({ name, markShare, background }: Icon) {
  const mark = await sharp(path.join(ASSETS, 'mark.svg'))
    .resize(Math.round(SIDE * markShare))
    .greyscale(name === 'monochrome-icon')
    .toBuffer();
  const image = sharp({
    create: {
      width: SIDE,
      height: SIDE,
      channels: 4,
      background: background ?? 'transparent',
    },
  }).composite([{ input: mark }]);

  await (background ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS, `images/${name}.png`));
  console.log(`Wrote assets/images/${name}.png`);
}

icons.forEach(draw);
