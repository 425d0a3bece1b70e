openapi: 3.0.3
info:
  title: Laqta API
  version: 1.0.0
paths:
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
components:
  schemas:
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
