import sharp from 'sharp';

/** A plain picture, for sharp to finish: `await picture().jpeg().toBuffer()`. */
export const picture = (width = 64, height = 48, background = '#00c2cb') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A JPEG whose EXIF says where it was taken, to the degree, minute and second that `gps` gives. */
export const photoTakenAt = (gps) =>
  picture()
    .withExif({ IFD0: { Make: 'Test camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLongitudeRef: 'E', ...gps } })
    .jpeg()
    .toBuffer();
