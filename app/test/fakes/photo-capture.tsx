export function createFakePhotoCapture() {
  return {};
}
