openapi: 3.0.3
info:
  title: Laqta API
  version: 1.0.0
paths:
  /auth/request-code:
    post:
      operationId: auth_request_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OneTimeCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /cities:
    get:
      operationId: cities_list
      description: Enabled cities, largest first.
      tags:
      - cities
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /cities/{id}/districts:
    get:
      operationId: cities_districts_list
      description: Districts of an enabled city.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - cities
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/District'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /geo/resolve:
    get:
      operationId: geo_resolve_retrieve
      description: The city and district of a pin, or 422 area_not_covered.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geo
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResolvedLocation'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/device-token:
    put:
      operationId: me_device_token_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: me_device_token_destroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/phone:
    put:
      operationId: me_phone_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media:
    post:
      operationId: media_create
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media/{id}:
    get:
      operationId: media_retrieve
      description: Return the upload offset and processing state of the caller's media.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media/{id}/chunks:
    post:
      operationId: media_chunks_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          minimum: 0
        description: Must equal receivedBytes.
        required: true
      tags:
      - media
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
components:
  schemas:
    City:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
        enabled:
          type: boolean
          readOnly: true
          description: A disabled city hides its listings and accepts no new ones.
        lat:
          type: number
          format: double
          readOnly: true
          title: Centre latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Centre longitude
        bbox:
          type: array
          items:
            type: number
            format: double
          readOnly: true
          description: West, south, east, north.
      required:
      - bbox
      - enabled
      - id
      - lat
      - lng
      - nameAr
      - nameEn
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    Digits:
      enum:
      - latin
      - arabic
      type: string
    District:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        cityId:
          type: string
          readOnly: true
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
        bbox:
          type: array
          items:
            type: number
            format: double
          readOnly: true
          description: West, south, east, north.
      required:
      - bbox
      - cityId
      - id
      - nameAr
      - nameEn
    Locale:
      enum:
      - ar
      - en
      type: string
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        kind:
          allOf:
          - $ref: '#/components/schemas/MediaKind'
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/MediaState'
          readOnly: true
        errorCode:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/MediaErrorCode'
          - $ref: '#/components/schemas/Null'
        order:
          type: integer
          readOnly: true
        url:
          type: string
          nullable: true
          readOnly: true
        lowBitrateUrl:
          type: string
          nullable: true
          readOnly: true
        thumbUrl:
          type: string
          nullable: true
          readOnly: true
        blurhash:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        durationS:
          type: integer
          readOnly: true
          nullable: true
        sizeBytes:
          type: integer
          readOnly: true
        receivedBytes:
          type: integer
          readOnly: true
      required:
      - blurhash
      - durationS
      - errorCode
      - height
      - id
      - kind
      - listingId
      - lowBitrateUrl
      - order
      - receivedBytes
      - sizeBytes
      - state
      - thumbUrl
      - url
      - width
    MediaCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        sizeBytes:
          type: integer
          minimum: 0
      required:
      - kind
      - sizeBytes
    MediaErrorCode:
      enum:
      - unreadable_file
      - resolution_too_high
      - video_too_long
      - processing_failed
      - upload_expired
      type: string
    MediaKind:
      enum:
      - photo
      - video
      type: string
    MediaState:
      enum:
      - uploading
      - ready
      - failed
      type: string
    'Null':
      enum:
      - null
    OneTimeCodeRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          maxLength: 254
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
      required:
      - identifier
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        locale:
          $ref: '#/components/schemas/Locale'
        theme:
          $ref: '#/components/schemas/Theme'
        digits:
          $ref: '#/components/schemas/Digits'
        fallbackNotificationsEnabled:
          type: boolean
          description: Send unacknowledged notifications by email or SMS.
    PhoneChangeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - phone
    ResolvedLocation:
      type: object
      properties:
        cityId:
          type: string
        districtId:
          type: string
      required:
      - cityId
      - districtId
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          maxLength: 254
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
        code:
          type: string
          minLength: 1
      required:
      - code
      - identifier
    Theme:
      enum:
      - system
      - light
      - dark
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
          nullable: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        role:
          allOf:
          - $ref: '#/components/schemas/UserRole'
          readOnly: true
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          readOnly: true
        theme:
          allOf:
          - $ref: '#/components/schemas/Theme'
          readOnly: true
        digits:
          allOf:
          - $ref: '#/components/schemas/Digits'
          readOnly: true
        fallbackNotificationsEnabled:
          type: boolean
          readOnly: true
          description: Send unacknowledged notifications by email or SMS.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - digits
      - displayName
      - email
      - fallbackNotificationsEnabled
      - id
      - locale
      - phone
      - role
      - theme
    UserRole:
      enum:
      - user
      - coordinator
      type: string
    ApiError:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    ApiError:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
