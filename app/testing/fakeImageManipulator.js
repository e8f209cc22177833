import { File, Paths } from 'expo-file-system';

let saves = 0;

export const SaveFormat = { JPEG: 'jpeg' };

/** Writes an empty file where the real module would, and reports the size that it was asked to resize to. */
export const ImageManipulator = {
  manipulate() {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async () => {
      const file = new File(Paths.cache, 'ImageManipulator', `${++saves}.jpg`);
      file.create({ intermediates: true });
      return { uri: file.uri, ...size };
    };
    return {
      resize: (to) => (size = to),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
  },
};
