import createClient from "openapi-fetch";
import { z } from "zod";

import { reviewContentSchema } from "@/domain/schemas/review";

import { ApiError, convertErrorResponse } from "./apiError";
import type { components, paths } from "./schema.gen";

export const REQUEST_TIMEOUT_MS = 60_000;
/** The server's limit for the multipart part named "request". */
const MAX_REQUEST_PART_BYTES = 256 * 1024;
/** At three UTF-8 bytes per code unit, a reply of this length still fits one stored record. */
const MAX_REPLY_LENGTH = 300_000;

export type Quota = components["schemas"]["Quota"];
export type ReviewRequest = components["schemas"]["ReviewRequest"];

const quotaSchema: z.ZodType<Quota> = z.object({
  date: z.iso.date(),
  used: z.int(),
  limit: z.int(),
  resetsAt: z.iso.datetime({ offset: true }),
  providerName: z.string(),
});
const reviewReplySchema = reviewContentSchema
  .extend({ quota: quotaSchema })
  .refine((reply) => JSON.stringify(reply).length <= MAX_REPLY_LENGTH);
export type ReviewReply = z.infer<typeof reviewReplySchema>;

const REPLY_SCHEMAS: Record<ReviewRequest["kind"], z.ZodType<ReviewReply>> = {
  review: reviewReplySchema,
  compare: reviewReplySchema.refine((reply) => Boolean(reply.summary)),
};

export interface ApiTransport {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export interface ReviewUpload {
  request: ReviewRequest;
  photos: Blob[];
  comparePhotos: Blob[];
}

/** Every method rejects with an ApiError. An aborted call rejects like one that timed out. */
export interface ApiClient {
  getQuota: () => Promise<Quota>;
  createReview: (upload: ReviewUpload, cancelSignal: AbortSignal) => Promise<ReviewReply>;
}

export function createApiClient(transport: ApiTransport, installId: string): ApiClient {
  const client = createClient<paths>(transport);
  const params = { header: { "X-Install-Id": installId } };
  return {
    getQuota: () => sendRequest(quotaSchema, (signal) => client.GET("/quota", { params, signal })),
    createReview: (upload, cancelSignal) =>
      sendRequest(
        REPLY_SCHEMAS[upload.request.kind],
        (signal) =>
          client.POST(`/${upload.request.kind}`, {
            params,
            signal,
            body: { request: upload.request },
            bodySerializer: () => createFormData(upload),
          }),
        cancelSignal
      ),
  };
}

export function isRequestTooLarge(request: ReviewRequest): boolean {
  return new TextEncoder().encode(JSON.stringify(request)).length > MAX_REQUEST_PART_BYTES;
}

function createFormData({ request, photos, comparePhotos }: ReviewUpload): FormData {
  const formData = new FormData();
  formData.append("request", JSON.stringify(request));
  for (const photo of photos) formData.append("photos", photo);
  for (const photo of comparePhotos) formData.append("comparePhotos", photo);
  return formData;
}

interface FetchResult {
  data?: unknown;
  error?: components["schemas"]["Error"];
  response: Response;
}

async function sendRequest<Body>(
  bodySchema: z.ZodType<Body>,
  send: (signal: AbortSignal) => Promise<FetchResult>,
  cancelSignal?: AbortSignal
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const signal = cancelSignal
    ? AbortSignal.any([controller.signal, cancelSignal])
    : controller.signal;
  let result: FetchResult;
  try {
    result = await runUntilAborted(send, signal);
  } catch (cause) {
    // expo/fetch does not reject with an AbortError, so only the signal identifies a timeout.
    if (signal.aborted) throw new ApiError("timeout", { cause });
    throw new ApiError(cause instanceof SyntaxError ? "unreadableReply" : "unreachable", { cause });
  } finally {
    clearTimeout(timer);
  }
  if (!result.response.ok) throw convertErrorResponse(result.response.status, result.error?.code);
  const body = bodySchema.safeParse(result.data);
  if (!body.success) throw new ApiError("unreadableReply", { cause: body.error });
  return body.data;
}

/** On Android, expo/fetch never settles a body read that an abort or a lost connection cuts short. */
function runUntilAborted<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  signal: AbortSignal
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error("signal is aborted"));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener("abort", rejectAsAborted);
    task(signal).then(resolve, reject);
  });
}
