/** The panel's switches. The stand-ins read them from localStorage on every call. */
export const PREVIEW_FLAG_LABELS = {
  offline: "Offline",
  storageFull: "Storage is full",
  cameraDenied: "Deny the camera",
  libraryDenied: "Deny the photo library",
  imageSavingDenied: "Deny saving images",
  microphoneDenied: "Deny the microphone",
  recognizerMissing: "No speech recognizer",
  recognizerOnline: "Only online speech recognition",
};

export type PreviewFlag = keyof typeof PREVIEW_FLAG_LABELS;

export const API_BASE_URL_KEY = "apiBaseUrl";

export function getPreviewFlag(flag: PreviewFlag): boolean {
  return localStorage.getItem(flag) === "true";
}

export function setPreviewFlag(flag: PreviewFlag, isOn: boolean): void {
  localStorage.setItem(flag, String(isOn));
}

export function getApiBaseUrl(): string {
  return localStorage.getItem(API_BASE_URL_KEY) ?? "http://127.0.0.1:8080";
}
