import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const images = {
  /** Resolves with the cache URI of an upright JPEG that has no EXIF data. */
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects = [context];
    try {
      // Loading applies the EXIF orientation, so these dimensions are upright.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(
          image.width >= image.height
            ? { width: maxEdgePx }
            : { height: maxEdgePx },
        );
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return uri;
    } finally {
      // A full-size bitmap is too large to leave until the next garbage collection.
      nativeObjects.forEach(nativeObject => nativeObject.release());
    }
  },
};
