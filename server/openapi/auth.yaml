paths:
  /auth/code:
    post:
      tags: [auth]
      operationId: requestCode
      summary: Email a 6-digit sign-in code
      description: The response does not depend on whether the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      tags: [auth]
      operationId: verifyCode
      summary: Exchange an emailed code for a session, creating the account if needed
      description: A wrong, used, expired or exhausted code is a 400 with the code `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      tags: [auth]
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session, creating the account if needed
      description: |
        A rejected token is a 400 with the code `invalid_token`. An address for which Google is
        not authoritative is a 409 with the code `email_code_required`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignIn' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      tags: [auth]
      operationId: signOut
      summary: Revoke the calling session
      responses:
        '204': { description: The session was revoked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    GoogleSignIn:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { type: string }
    Account:
      type: object
      description: Fields of the server-owned record `account/me`.
      required: [email, studentCode]
      properties:
        email: { type: string }
        studentCode: { type: string, minLength: 6, maxLength: 6 }
