paths:
  /pilot-card:
    put:
      tags: [community]
      operationId: updatePilotCard
      summary: Replaces the caller's card. A filtered word gives the code `objectionable_text`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PilotCardDraft' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /pilots/{userId}:
    get:
      tags: [community]
      operationId: getPilotCard
      summary: A pilot's public card. It is not found when either pilot blocks the other.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PilotCard' }
        default: { $ref: '#/components/responses/Error' }
  /pilots/{userId}/reports:
    post:
      tags: [community]
      operationId: reportPilot
      summary: Reports a pilot to the operator.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PilotReportDraft' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /leaderboard:
    get:
      tags: [community]
      operationId: getLeaderboard
      summary: The top 50 of the caller's state, or the caller and all friends.
      parameters:
        - { name: scope, in: query, required: true, schema: { $ref: '#/components/schemas/LeaderboardScope' } }
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/LeaderboardPeriod' } }
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Error' }
  /friends:
    get:
      tags: [community]
      operationId: listFriends
      summary: The caller's friend code, friends and blocked pilots.
      responses:
        '200':
          description: The lists, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [community]
      operationId: addFriendByCode
      summary: Makes the caller and the pilot with a friend code friends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendRequest' }
      responses:
        '200':
          description: The friend.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PilotName' }
        default: { $ref: '#/components/responses/Error' }
  /friends/{userId}:
    put:
      tags: [community]
      operationId: addFriend
      summary: Makes the caller and a pilot friends.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [community]
      operationId: removeFriend
      summary: Ends a friendship for both pilots.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{userId}:
    put:
      tags: [community]
      operationId: blockPilot
      summary: Blocks a pilot, and removes the friendship, links and notifications between the two.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [community]
      operationId: unblockPilot
      summary: Lifts the caller's block.
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PilotRating:
      type: string
      enum: [student, sport, private, instrument, commercial, multiengine, helicopter, cfi, cfii, atp, remote]
    PilotBadge:
      type: string
      enum: [stateFirst, stateSecond, stateThird, stateTopFive, weeklyTopFive, firstLesson, unitCheckride, knowledgeTest, streak7, streak30, streak100, xp1000, xp10000, xp50000]
    PilotCardDraft:
      type: object
      required: [bio, ratings, aircraftIds, isRanked]
      properties:
        bio: { type: string, maxLength: 280 }
        ratings: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/PilotRating' } }
        aircraftIds: { type: array, maxItems: 6, uniqueItems: true, items: { type: string, pattern: '^[a-z0-9-]{1,40}$' } }
        isRanked: { type: boolean, description: False keeps the pilot off every leaderboard. }
    PilotCard:
      type: object
      required: [userId, displayName, state, bio, ratings, aircraftIds, isRanked, xp, streak, badges, isFriend]
      properties:
        userId: { type: string }
        displayName: { type: string }
        state: { type: string }
        bio: { type: string, maxLength: 280 }
        ratings: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/PilotRating' } }
        aircraftIds: { type: array, maxItems: 6, uniqueItems: true, items: { type: string, pattern: '^[a-z0-9-]{1,40}$' } }
        isRanked: { type: boolean, description: False keeps the pilot off every leaderboard. }
        xp: { type: integer }
        streak: { type: integer }
        stateRank: { type: integer, description: The all-time rank when it is in the top 5., x-go-type-skip-optional-pointer: true }
        badges: { type: array, items: { $ref: '#/components/schemas/PilotBadge' } }
        isFriend: { type: boolean }
    PilotReportReason:
      type: string
      enum: [name, bio, harassment, cheating, other]
    PilotReportDraft:
      type: object
      required: [reason, comment]
      properties:
        reason: { $ref: '#/components/schemas/PilotReportReason' }
        comment: { type: string, maxLength: 1000 }
    LeaderboardScope:
      type: string
      enum: [state, friends]
    LeaderboardPeriod:
      type: string
      enum: [week, allTime]
    LeaderboardRow:
      type: object
      required: [userId, displayName, xp]
      properties:
        userId: { type: string }
        displayName: { type: string }
        xp: { type: integer }
        rank: { type: integer, description: Equal XP shares a rank. Absent for a pilot who is not ranked., x-go-type-skip-optional-pointer: true }
    Leaderboard:
      type: object
      required: [state, isRanked, rows, ownRow]
      properties:
        state: { type: string }
        isRanked: { type: boolean }
        rows: { type: array, items: { $ref: '#/components/schemas/LeaderboardRow' } }
        ownRow: { $ref: '#/components/schemas/LeaderboardRow' }
    FriendRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 16, description: Case is ignored. }
    PilotName:
      type: object
      required: [userId, displayName]
      properties:
        userId: { type: string }
        displayName: { type: string }
    Friend:
      type: object
      required: [userId, displayName, state, xp]
      properties:
        userId: { type: string }
        displayName: { type: string }
        state: { type: string }
        xp: { type: integer }
    FriendList:
      type: object
      required: [friendCode, friends, blockedPilots]
      properties:
        friendCode: { type: string }
        friends: { type: array, items: { $ref: '#/components/schemas/Friend' } }
        blockedPilots: { type: array, items: { $ref: '#/components/schemas/PilotName' } }
