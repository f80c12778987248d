import type { ReviewErrorCode } from "@/domain/schemas/review";

import type { components } from "./schema.gen";

type ServerErrorCode = components["schemas"]["ErrorCode"];

export class ApiError extends Error {
  constructor(
    readonly code: ReviewErrorCode,
    options?: ErrorOptions
  ) {
    super(`API call failed with code ${code}`, options);
  }
}

const REVIEW_ERROR_CODES: Partial<Record<ServerErrorCode, ReviewErrorCode>> = {
  unreadable_reply: "unreadableReply",
  provider_timeout: "timeout",
  request_timeout: "timeout",
  not_found: "serverError",
};

/** Falls back to the status, because a proxy in front of the server answers without a code. */
export function convertErrorResponse(
  status: number,
  serverCode: ServerErrorCode | undefined
): ApiError {
  const code = serverCode && REVIEW_ERROR_CODES[serverCode];
  if (code) return new ApiError(code);
  if (status === 429) return new ApiError("quotaExhausted");
  if (status === 503) return new ApiError("serverBusy");
  return new ApiError(status >= 500 ? "serverError" : "requestRejected");
}
