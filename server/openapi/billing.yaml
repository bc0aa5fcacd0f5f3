paths:
  /billing/stores:
    get:
      tags: [billing]
      operationId: listStores
      summary: The stores whose purchases this server can verify. The app charges through no other.
      responses:
        '200':
          description: The configured stores.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreList' }
        default: { $ref: '#/components/responses/Error' }
  /billing/entitlement:
    get:
      tags: [billing]
      operationId: getEntitlement
      summary: The caller's entitlement, after re-reading their subscriptions from the store.
      responses:
        '200':
          description: The entitlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /billing/purchases:
    post:
      tags: [billing]
      operationId: submitPurchase
      summary: Verifies a store purchase and credits it to the caller. Repeating it credits nothing more.
      description: >-
        Error codes: `invalid_receipt` (400), `purchase_pending` and `purchase_owned` (409),
        `billing_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseReceipt' }
      responses:
        '200':
          description: The entitlement, including the purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /billing/saver-days:
    post:
      tags: [billing]
      operationId: spendSaver
      summary: Covers one missed day, with Pro's monthly saver first and then a purchased one.
      description: >-
        Writes the server-owned record `saverDays/<missedDate>`. A day that is already covered
        spends nothing. Error codes: `no_saver` and `not_coverable` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaverRequest' }
      responses:
        '200':
          description: The entitlement, with the remaining savers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StoreName:
      type: string
      enum: [appStore, googlePlay]
    StoreList:
      type: object
      required: [stores]
      properties:
        stores:
          type: array
          items: { $ref: '#/components/schemas/StoreName' }
    PurchaseReceipt:
      type: object
      required: [store, productId, token]
      properties:
        store: { $ref: '#/components/schemas/StoreName' }
        productId: { type: string, minLength: 1, maxLength: 100 }
        token:
          type: string
          description: The App Store's signed transaction (JWS), or Google Play's purchase token.
          minLength: 1
          maxLength: 20000
    Entitlement:
      type: object
      description: >-
        Also the fields of the server-owned record `entitlement/me`. A missing record is the free
        tier. The tier `pro` grants nothing from `expiresAt` on.
      required: [tier, trial]
      properties:
        tier: { type: string, enum: [free, pro, lifetime] }
        trial: { type: boolean }
        expiresAt: { type: string, format: date-time }
        willRenew:
          type: boolean
          description: A subscription will charge again, even if a lifetime purchase has replaced it.
          x-go-type-skip-optional-pointer: true
        store:
          $ref: '#/components/schemas/StoreName'
        hasUsedTrial: { type: boolean, x-go-type-skip-optional-pointer: true }
        purchasedSaverCount:
          type: integer
          description: Purchased streak-savers that are not spent yet.
          x-go-type-skip-optional-pointer: true
        freeSaverMonth:
          type: string
          description: The latest month (YYYY-MM) whose free Pro saver is spent.
          x-go-type-skip-optional-pointer: true
    SaverRequest:
      type: object
      required: [missedDate]
      properties:
        missedDate: { $ref: '#/components/schemas/LocalDate' }
    SaverDay:
      type: object
      description: Fields of a record in the server-owned collection `saverDays`. Its ID is the missed date.
      required: [source]
      properties:
        source: { type: string, enum: [monthly, purchased] }
        month: { type: string, description: The month (YYYY-MM) in which the saver was spent. }
