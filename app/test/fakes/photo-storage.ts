export function createFakePhotoStorage() {
  return {};
}
