import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { Dialog, type DialogContent } from "./Dialog";

type RequestConfirmation = (content: DialogContent) => Promise<boolean>;

interface ConfirmationRequest {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error("useConfirmation requires a ConfirmProvider");
  return requestConfirmation;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (content) => new Promise((resolve) => setRequest({ content, resolve })),
    []
  );

  function settleRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          {...request.content}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
        />
      )}
    </ConfirmContext>
  );
}
