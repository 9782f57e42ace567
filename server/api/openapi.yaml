openapi: 3.1.0
info:
  title: Lanecall content API
  version: 1.1.0
  description: >-
    Serves the content pack. A pack only gains optional fields, and objects accept unknown fields, so an older app
    reads a newer pack. An enum never gains a value: an installed app would reject the whole pack.
    A pack is at most 1,500,000 bytes of JSON. Every path also answers HEAD; other methods get 405.
paths:
  /content/pack:
    get:
      operationId: getContentPack
      summary: Returns the pack with the highest version.
      parameters:
        - name: If-None-Match
          in: header
          description: The version that the client holds, as `7`, `"7"` or `W/"7"`; a list of these; or `*`.
          schema: {type: string}
        - name: Accept-Encoding
          in: header
          description: The body is gzipped when this header accepts `gzip`, and uncompressed otherwise.
          schema: {type: string}
      responses:
        '200':
          description: The latest pack, as compact JSON.
          headers:
            ETag: {$ref: '#/components/headers/ETag'}
            Cache-Control: {$ref: '#/components/headers/CacheControlPublic'}
            Vary: {$ref: '#/components/headers/Vary'}
            Content-Encoding:
              description: Present when the body is gzipped.
              schema: {type: string, enum: [gzip]}
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContentPack'}
        '304':
          description: The client holds the latest version. The response has no body and no `Content-Encoding`.
          headers:
            ETag: {$ref: '#/components/headers/ETag'}
            Cache-Control: {$ref: '#/components/headers/CacheControlPublic'}
            Vary: {$ref: '#/components/headers/Vary'}
        '404': {$ref: '#/components/responses/Error'}
        '500': {$ref: '#/components/responses/Error'}
  /health:
    get:
      operationId: getHealth
      summary: Returns the state of this replica, without a database query.
      responses:
        '200':
          description: The replica serves requests. A database outage does not change the status code.
          headers:
            Cache-Control: {$ref: '#/components/headers/CacheControlNoStore'}
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        '500': {$ref: '#/components/responses/Error'}
components:
  headers:
    ETag:
      description: The pack's version, such as `W/"7"`. It is weak because the gzip and identity bodies share it.
      required: true
      schema: {type: string, pattern: '^W/"[1-9][0-9]*"$'}
    CacheControlPublic:
      description: A cache may reuse the pack for 60 s, and for one day more while the server fails.
      required: true
      schema: {type: string, enum: ['public, max-age=60, stale-if-error=86400']}
    CacheControlNoStore:
      required: true
      schema: {type: string, enum: [no-store]}
    Vary:
      required: true
      schema: {type: string, enum: [Accept-Encoding]}
  responses:
    Error:
      description: The request failed, and `code` gives the cause.
      headers:
        Cache-Control: {$ref: '#/components/headers/CacheControlNoStore'}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ApiError'}
  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >-
            `pack_not_published` and `route_not_found` have status 404, `method_not_allowed` has 405, and
            `internal_error` has 500.
          enum: [pack_not_published, route_not_found, method_not_allowed, internal_error]
        message: {type: string, minLength: 1}
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          description: '`degraded` means that the last database poll failed, so the pack may be stale.'
          enum: [ok, degraded]
        packVersion:
          type: integer
          description: The version that this replica serves. Absent until a pack is published.
          minimum: 1
    Id:
      type: string
      minLength: 1
    IsoDate:
      type: string
      description: A calendar date, such as 2026-12-30.
      pattern: '^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$'
    Percentage:
      type: number
      minimum: 0
      maximum: 100
    Price:
      type: integer
      description: The total cost in gold, components included.
      minimum: 1
    ComponentIds:
      type: array
      description: The direct components, from `itemComponents`. An id is repeated when two are needed.
      items: {$ref: '#/components/schemas/Id'}
    LocalizedText:
      type: object
      required: [en, id]
      properties:
        en: {type: string, minLength: 1}
        id: {type: string, minLength: 1}
    Role:
      type: string
      enum: [tank, fighter, assassin, mage, marksman, support]
    Lane:
      type: string
      enum: [gold, exp, mid, jungle, roam]
    RankBand:
      type: string
      enum: [low, mid, high, top]
    Tier:
      type: string
      enum: [S, A, B, C, D]
    DamageType:
      type: string
      enum: [physical, magic, mixed]
    ItemCategory:
      type: string
      enum: [attack, magic, defense, movement, jungle, roam]
    Hero:
      type: object
      required: [id, names, aliases, roles, lanes, damageType, iconKey]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        aliases:
          type: array
          description: Other names that players search by.
          items: {type: string, minLength: 1}
        roles:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Role'}
        lanes:
          type: array
          description: The recommended lane comes first.
          minItems: 1
          items: {$ref: '#/components/schemas/Lane'}
        damageType: {$ref: '#/components/schemas/DamageType'}
        iconKey: {$ref: '#/components/schemas/Id'}
    Item:
      type: object
      required: [id, names, category, tags]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        category: {$ref: '#/components/schemas/ItemCategory'}
        tags:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        uniquePassive:
          type: string
          description: Items with the same value do not stack.
          minLength: 1
        price: {$ref: '#/components/schemas/Price'}
        componentIds: {$ref: '#/components/schemas/ComponentIds'}
    ItemComponent:
      type: object
      description: A basic or intermediate item, which no build holds.
      required: [id, names, price, componentIds]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        price: {$ref: '#/components/schemas/Price'}
        componentIds: {$ref: '#/components/schemas/ComponentIds'}
    Emblem:
      type: object
      required: [id, names, summary]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        summary: {$ref: '#/components/schemas/LocalizedText'}
    Spell:
      type: object
      required: [id, names, summary]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        summary: {$ref: '#/components/schemas/LocalizedText'}
    Talent:
      type: object
      required: [id, names, tier, summary]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        names: {$ref: '#/components/schemas/LocalizedText'}
        tier: {type: integer, minimum: 1, maximum: 3}
        summary: {$ref: '#/components/schemas/LocalizedText'}
    BuildItem:
      type: object
      required: [itemId, reason]
      properties:
        itemId: {$ref: '#/components/schemas/Id'}
        reason: {$ref: '#/components/schemas/LocalizedText'}
    BaseBuild:
      type: object
      required: [heroId, lane, archetype, emblemId, spellId, items]
      properties:
        heroId: {$ref: '#/components/schemas/Id'}
        lane: {$ref: '#/components/schemas/Lane'}
        archetype: {$ref: '#/components/schemas/Id'}
        emblemId: {$ref: '#/components/schemas/Id'}
        talentIds:
          type: array
          description: One talent per tier, in tier order.
          minItems: 3
          maxItems: 3
          items: {$ref: '#/components/schemas/Id'}
        spellId: {$ref: '#/components/schemas/Id'}
        secondSpellId: {$ref: '#/components/schemas/Id'}
        blessingId: {$ref: '#/components/schemas/Id'}
        items:
          type: array
          description: In buy order. The first two are the core and are never replaced.
          minItems: 6
          maxItems: 6
          items: {$ref: '#/components/schemas/BuildItem'}
    CounterRule:
      type: object
      required: [enemyTag, archetypes, itemId, replacesCategory, reason, weight]
      properties:
        enemyTag: {$ref: '#/components/schemas/Id'}
        archetypes:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Id'}
        itemId: {$ref: '#/components/schemas/Id'}
        replacesCategory: {$ref: '#/components/schemas/ItemCategory'}
        reason: {$ref: '#/components/schemas/LocalizedText'}
        weight: {type: number, minimum: 0, maximum: 1}
        buyPosition:
          type: integer
          description: The item moves up to this position of the buy order, counted from 1.
          minimum: 3
          maximum: 6
        isAdvisory:
          type: boolean
          description: >-
            The rule never replaces an item. Its `replacesCategory` serves only app 1.0.0, which requires one, and is a
            category that no replaceable slot holds.
    HeroMeta:
      type: object
      required: [heroId, tags, counters, synergies]
      properties:
        heroId: {$ref: '#/components/schemas/Id'}
        tags:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        counters:
          type: array
          description: The heroes that this hero counters.
          items: {$ref: '#/components/schemas/Id'}
        counterPoints:
          type: object
          description: The points of win rate that this hero gains, net of both base win rates, by id in `counters`.
          additionalProperties: {type: number, minimum: 0, maximum: 100}
        synergies:
          type: array
          description: Symmetric across the pack.
          items: {$ref: '#/components/schemas/Id'}
        winRatesByDuration:
          type: array
          description: One win rate per entry of the pack's `durationStartMinutes`.
          items: {$ref: '#/components/schemas/Percentage'}
        patchChange:
          type: string
          description: >-
            How the current patch changed the hero: `buffed`, `nerfed`, `adjusted` or `new`. An app ignores any other
            value.
    TierRow:
      type: object
      required: [heroId, rankBand, tier, winRate, pickRate, banRate]
      properties:
        heroId: {$ref: '#/components/schemas/Id'}
        rankBand: {$ref: '#/components/schemas/RankBand'}
        tier: {$ref: '#/components/schemas/Tier'}
        winRate: {$ref: '#/components/schemas/Percentage'}
        pickRate: {$ref: '#/components/schemas/Percentage'}
        banRate: {$ref: '#/components/schemas/Percentage'}
    ContentPack:
      type: object
      required:
        - version
        - publishedAt
        - statisticsDate
        - gamePatch
        - jungleSpellId
        - defaultSpellId
        - heroes
        - items
        - emblems
        - spells
        - baseBuilds
        - counterRules
        - heroMeta
        - tierRows
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        publishedAt: {$ref: '#/components/schemas/IsoDate'}
        statisticsDate: {$ref: '#/components/schemas/IsoDate'}
        gamePatch: {type: string, minLength: 1}
        jungleSpellId: {$ref: '#/components/schemas/Id'}
        defaultSpellId: {$ref: '#/components/schemas/Id'}
        durationStartMinutes:
          type: array
          description: The first minute of each range of match lengths, ascending. The last range has no end.
          items: {type: integer, minimum: 0}
        heroes:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Hero'}
        items:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Item'}
        itemComponents:
          type: array
          items: {$ref: '#/components/schemas/ItemComponent'}
        emblems:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Emblem'}
        talents:
          type: array
          items: {$ref: '#/components/schemas/Talent'}
        spells:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Spell'}
        baseBuilds:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/BaseBuild'}
        counterRules:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/CounterRule'}
        heroMeta:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/HeroMeta'}
        tierRows:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/TierRow'}
