/** Converts a file:// URI to a path. react-native-fs strips the scheme but does not decode. */
export const toFilePath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
