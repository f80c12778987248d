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

const ERROR_CODES_BY_SERVER_CODE: Partial<Record<ServerErrorCode, ReviewErrorCode>> = {
  unreadable_reply: "unreadableReply",
  not_found: "serverError",
};

const ERROR_CODES_BY_STATUS: Partial<Record<number, ReviewErrorCode>> = {
  408: "timeout",
  413: "requestRejected",
  429: "quotaExhausted",
  503: "serverBusy",
  504: "timeout",
};

/** serverCode is undefined when a proxy or a captive portal answers in place of the server. */
export function convertErrorResponse(
  status: number,
  serverCode: ServerErrorCode | undefined
): ApiError {
  const code =
    (serverCode && ERROR_CODES_BY_SERVER_CODE[serverCode]) || ERROR_CODES_BY_STATUS[status];
  if (code) return new ApiError(code);
  if (status >= 500) return new ApiError("serverError");
  return new ApiError(serverCode ? "requestRejected" : "unreachable");
}
