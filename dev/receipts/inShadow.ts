import sharp from 'sharp';

/** The hard-edged shadow of a hand, across the lower right half. */
export async function inShadow(photo: Buffer) {
  const { width, height } = await sharp(photo).metadata();
  const shadow = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="soft"><feGaussianBlur stdDeviation="10"/></filter>
    <path d="M${width + 50} ${0.15 * height}V${height + 50}H-50V${0.9 * height}z" opacity="0.6" filter="url(#soft)"/>
  </svg>`;
  return sharp(photo)
    .composite([{ input: Buffer.from(shadow) }])
    .jpeg()
    .toBuffer();
}
