export function createFakeFilePicker() {
  return { pickDocument: jest.fn(), readText: jest.fn() };
}
