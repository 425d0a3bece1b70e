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
components:
  schemas:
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
  responses:
    ApiError:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
