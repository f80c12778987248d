/** Opens the browser's file chooser. Cancelling gives an empty list. */
export function chooseFiles(
  options: Pick<HTMLInputElement, "accept" | "multiple">
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file" }, options);
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}
