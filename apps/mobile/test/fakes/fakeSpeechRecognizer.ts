export function createFakeSpeechRecognizer() {
  return { isAvailable: jest.fn(() => true) };
}
