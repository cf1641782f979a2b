import { Directory, File, Paths } from 'expo-file-system';

// The path of the documents folder changes when iOS updates the app, so it is never stored.
const folder = () => new Directory(Paths.document, 'photos');
const fileNamed = (name) => new File(folder(), name);

function newFile(name) {
  folder().create({ idempotent: true });
  return fileNamed(name);
}

export const files = {
  copy: async (uri, name) => new File(uri).copy(newFile(name)),
  write: async (name, bytes) => newFile(name).write(bytes),
  async uri(name) {
    const { exists, uri } = fileNamed(name);
    if (!exists) throw new Error(`No kept photo ${name}`);
    return uri;
  },
  part: async (name) => ({ uri: fileNamed(name).uri, name, type: 'image/jpeg' }),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
