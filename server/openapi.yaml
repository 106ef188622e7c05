openapi: 3.0.3
info:
  title: Vanitone API
  version: 1.0.0
  description: Serves the stone collection and emails drawings and quotes.
paths:
  /collection/manifest:
    get:
      operationId: getManifest
      summary: Get the latest collection version and the URLs of its record files
      tags:
      - collection
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Manifest'
          description: ''
        '304':
          description: If-None-Match has the current ETag.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: No version is published.
  /health:
    get:
      operationId: getHealth
      description: Reports whether the database and the broker are reachable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /media/{path}:
    get:
      operationId: getMediaFile
      description: Returns a published record file or image. The content at a path
        never changes.
      parameters:
      - in: path
        name: path
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CollectionRecord'
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /send:
    post:
      operationId: submitSend
      description: Stores an email with its PDF for delivery. Poll `GET /send/{id}`
        for the result.
      tags:
      - send
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SendRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SendAccepted'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request would be accepted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /send/{id}:
    get:
      operationId: getSendStatus
      description: Returns the status of a send.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - send
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SendStatus'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
components:
  schemas:
    CollectionRecord:
      oneOf:
      - $ref: '#/components/schemas/Shade'
      - $ref: '#/components/schemas/SinkModel'
      - $ref: '#/components/schemas/EdgeProfile'
    DocumentKindEnum:
      enum:
      - drawing
      - quote
      type: string
    EdgeProfile:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        active:
          type: boolean
          description: False once the maker has discontinued it.
        shape:
          $ref: '#/components/schemas/EdgeProfileShapeEnum'
        radiusMm:
          type: integer
          minimum: 0
        pricePerM:
          type: number
          format: double
          minimum: 0
        imageUrl:
          type: string
          nullable: true
      required:
      - active
      - id
      - imageUrl
      - name
      - pricePerM
      - radiusMm
      - shape
    EdgeProfileShapeEnum:
      enum:
      - square
      - round
      - bevel
      - bullnose
      - ogee
      - cove
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier, such as `rate_limited`.
        message:
          type: string
          description: Text that can be shown to the user.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The messages for each invalid field.
      required:
      - code
      - message
    ErrorResponse:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/Error'
      required:
      - error
    Health:
      type: object
      properties:
        database:
          type: boolean
        broker:
          type: boolean
      required:
      - broker
      - database
    Manifest:
      type: object
      properties:
        version:
          type: integer
          minimum: 1
        publishedAt:
          type: string
          format: date-time
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        isSample:
          type: boolean
        shadesUrl:
          type: string
        sinksUrl:
          type: string
        edgesUrl:
          type: string
      required:
      - currency
      - edgesUrl
      - isSample
      - publishedAt
      - shadesUrl
      - sinksUrl
      - version
    MountsEnum:
      enum:
      - under
      - vessel
      type: string
    RoleEnum:
      enum:
      - customer
      - designer
      - manufacturer
      type: string
    SendAccepted:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    SendRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Idempotency key. A repeated id is accepted and sends nothing
            more.
        recipient:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/RoleEnum'
        note:
          type: string
          maxLength: 500
        includeEstimate:
          type: boolean
        documentKind:
          allOf:
          - $ref: '#/components/schemas/DocumentKindEnum'
          description: Words the email. Defaults to `drawing`.
        projectName:
          type: string
          description: The project's name, or the quote's title.
          maxLength: 120
        senderName:
          type: string
          maxLength: 120
        replyTo:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        pdf:
          type: string
          format: binary
          description: At most 5 MB (5,242,880 bytes).
      required:
      - includeEstimate
      - pdf
      - recipient
      - role
    SendStatus:
      type: object
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/StatusEnum'
          description: '`sent` means that the SMTP server accepted the message.'
        error:
          type: string
          nullable: true
          readOnly: true
          description: Why the send failed, worded for the user.
      required:
      - error
      - status
    Shade:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        active:
          type: boolean
          description: False once the maker has discontinued it.
        articleCode:
          type: string
        group:
          type: string
        swatchUrl:
          type: string
        colorHex:
          type: string
          description: The swatch's mean colour.
          pattern: ^#[0-9a-f]{6}$
        textureWidthMm:
          type: integer
          minimum: 1
        textureHeightMm:
          type: integer
          minimum: 1
        basePricePerM2:
          type: number
          format: double
          minimum: 0
      required:
      - active
      - articleCode
      - basePricePerM2
      - colorHex
      - group
      - id
      - name
      - swatchUrl
      - textureHeightMm
      - textureWidthMm
    SinkModel:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        active:
          type: boolean
          description: False once the maker has discontinued it.
        mounts:
          type: array
          items:
            $ref: '#/components/schemas/MountsEnum'
          minItems: 1
        shape:
          $ref: '#/components/schemas/SinkModelShapeEnum'
        widthMm:
          type: integer
          minimum: 1
        depthMm:
          type: integer
          minimum: 1
        heightMm:
          type: integer
          minimum: 1
        cutoutWidthMm:
          type: integer
          minimum: 0
        cutoutDepthMm:
          type: integer
          minimum: 0
        cutoutRadiusMm:
          type: integer
          minimum: 0
        price:
          type: number
          format: double
          minimum: 0
        imageUrl:
          type: string
          nullable: true
      required:
      - active
      - cutoutDepthMm
      - cutoutRadiusMm
      - cutoutWidthMm
      - depthMm
      - heightMm
      - id
      - imageUrl
      - mounts
      - name
      - price
      - shape
      - widthMm
    SinkModelShapeEnum:
      enum:
      - rectangle
      - oval
      type: string
    StatusEnum:
      enum:
      - queued
      - sending
      - sent
      - failed
      type: string
