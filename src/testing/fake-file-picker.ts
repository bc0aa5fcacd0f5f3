export function createFakeFilePicker() {
  return {
    pickDocument: jest.fn(),
    pickPhotos: jest.fn(),
    takePhoto: jest.fn(),
    readText: jest.fn(),
    uploadFiles: jest.fn(),
  };
}
