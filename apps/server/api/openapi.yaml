openapi: 3.0.3
info:
  title: Basteline API
  version: 1.0.0
  description: >-
    Forwards fit reviews and comparisons to an AI provider and enforces a daily quota per
    anonymous install ID.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      responses:
        "204":
          description: The server is ready.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /quota:
    get:
      operationId: getQuota
      summary: Return the install's quota for the current UTC date.
      parameters:
        - $ref: "#/components/parameters/InstallId"
      responses:
        "200":
          description: The quota.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quota"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /review:
    post:
      operationId: createReview
      summary: Review one fitting.
      parameters:
        - $ref: "#/components/parameters/InstallId"
      requestBody:
        $ref: "#/components/requestBodies/ReviewUpload"
      responses:
        "200":
          $ref: "#/components/responses/ReviewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /compare:
    post:
      operationId: createComparison
      summary: Compare two fittings. The result also has a summary.
      parameters:
        - $ref: "#/components/parameters/InstallId"
      requestBody:
        $ref: "#/components/requestBodies/ReviewUpload"
      responses:
        "200":
          $ref: "#/components/responses/ReviewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
components:
  parameters:
    InstallId:
      name: X-Install-Id
      in: header
      required: true
      description: A UUID that the app generates.
      schema:
        type: string
  requestBodies:
    ReviewUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [request]
            properties:
              request:
                $ref: "#/components/schemas/ReviewRequest"
              photos:
                $ref: "#/components/schemas/JpegParts"
              comparePhotos:
                $ref: "#/components/schemas/JpegParts"
  responses:
    ReviewResponse:
      description: The result, and the quota after this call.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ReviewResult"
    ErrorResponse:
      description: >-
        A failure. Status 429 means that the install's daily quota is used up, and nothing else.
        Every other capacity limit is status 503 with Retry-After.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    JpegParts:
      type: array
      maxItems: 4
      items:
        type: string
        format: binary
        x-go-type: "[]byte"
    Quota:
      type: object
      required: [date, used, limit, resetsAt, providerName]
      properties:
        date: { type: string, description: "UTC date, YYYY-MM-DD." }
        used: { type: integer, minimum: 0 }
        limit: { type: integer, minimum: 1 }
        resetsAt: { type: string, format: date-time }
        providerName: { type: string }
    ReviewKind:
      type: string
      enum: [review, compare]
    Language:
      type: string
      enum: [en, zh]
    MeasurementUnit:
      type: string
      enum: [cm, in]
    BodyArea:
      type: string
      enum:
        - neck
        - shoulder
        - chest
        - bust
        - back
        - armhole
        - sleeve
        - waist
        - abdomen
        - hip
        - seat
        - crotch
        - leg
        - hem
        - wholeGarment
    ReviewRequest:
      type: object
      required: [kind, fields]
      properties:
        kind:
          $ref: "#/components/schemas/ReviewKind"
        fields:
          $ref: "#/components/schemas/FittingFields"
        compareFields:
          $ref: "#/components/schemas/FittingFields"
        language:
          $ref: "#/components/schemas/Language"
        unit:
          $ref: "#/components/schemas/MeasurementUnit"
    FittingFields:
      type: object
      description: >-
        What the user selected from one fitting. `round` and `photoDetails` only label the other
        content, so they do not count as a selection.
      properties:
        round: { type: integer, minimum: 1 }
        photoDetails:
          type: array
          description: One entry per uploaded photo, in the order of the parts.
          items:
            $ref: "#/components/schemas/PhotoDetail"
        garmentType: { type: string }
        sizeCut: { type: string }
        patternSource: { type: string }
        fabrics:
          type: array
          items:
            $ref: "#/components/schemas/FabricDetail"
        measurements:
          type: array
          items:
            $ref: "#/components/schemas/MeasurementDetail"
        patternChanges: { type: string }
        notes: { type: string }
        issues:
          type: array
          items:
            $ref: "#/components/schemas/IssueDetail"
        history:
          type: array
          description: Changes made before this round, with their results.
          items:
            $ref: "#/components/schemas/HistoryEntry"
    PhotoDetail:
      type: object
      properties:
        viewAngle:
          type: string
          enum: [front, side, back, detail]
        markers:
          type: array
          items:
            $ref: "#/components/schemas/MarkerDetail"
    MarkerDetail:
      type: object
      required: [number, label]
      properties:
        number: { type: integer }
        label: { type: string }
    FabricDetail:
      type: object
      required: [name]
      properties:
        name: { type: string }
        fiber: { type: string }
        weight: { type: string }
        stretchPct: { type: number, format: double, x-go-type-skip-optional-pointer: false }
    MeasurementDetail:
      type: object
      required: [label, value, unit]
      properties:
        label: { type: string }
        value: { type: number, format: double }
        unit:
          $ref: "#/components/schemas/MeasurementUnit"
    IssueDetail:
      type: object
      required: [title, status]
      properties:
        title: { type: string }
        area: { type: string }
        description: { type: string }
        status:
          type: string
          enum: [open, confirmed, fixed, wontfix]
    HistoryEntry:
      type: object
      required: [change]
      properties:
        change: { type: string, description: "The alteration with its direction and amount." }
        afterRound: { type: integer, description: Absent for a change made before round 1. }
        issueTitle: { type: string }
        result:
          type: string
          enum: [worsened, unchanged, improved, resolved]
        isReverted: { type: boolean }
    SuggestedIssue:
      type: object
      required: [title, area, description, confidence]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        area:
          $ref: "#/components/schemas/BodyArea"
        description: { type: string, maxLength: 20000 }
        confidence:
          type: string
          enum: [low, med, high]
    ReviewResult:
      type: object
      required: [evidence, suggestedIssues, plans, fabricNotes, nextSteps, quota]
      properties:
        evidence: { type: array, items: { type: string } }
        suggestedIssues:
          type: array
          items:
            $ref: "#/components/schemas/SuggestedIssue"
        plans: { type: array, items: { type: string } }
        fabricNotes: { type: array, items: { type: string } }
        nextSteps: { type: array, items: { type: string } }
        summary: { type: string, description: Present in every comparison and in no review. }
        quota:
          $ref: "#/components/schemas/Quota"
    ErrorCode:
      type: string
      enum:
        - invalid_install_id
        - invalid_request
        - kind_mismatch
        - empty_selection
        - too_many_photos
        - photo_not_jpeg
        - photo_dimensions_exceeded
        - photo_too_large
        - request_too_large
        - request_timeout
        - not_found
        - quota_exhausted
        - quota_reserved
        - rate_limited
        - global_limit_reached
        - server_busy
        - database_unavailable
        - provider_busy
        - provider_failed
        - provider_timeout
        - unreadable_reply
        - internal_error
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
          description: Technical English for developers. The app chooses its text by code.
