openapi: 3.0.3
info:
  title: Walboord API
  version: 1.0.0
paths: {}
components:
  schemas:
    ErrorItem:
      type: object
      required:
      - code
      - detail
      - attr
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
        meta:
          type: object
          additionalProperties: {}
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
