openapi: 3.1.0
info:
  title: Lanecall content API
  version: 1.0.0
  description: >-
    Serves the content pack. Objects accept unknown fields, so an older app reads a newer pack.
    A pack is at most 1,500,000 bytes of JSON.
paths:
  /content/pack:
    get:
      operationId: getContentPack
      summary: Returns the pack with the highest version.
      parameters:
        - name: If-None-Match
          in: header
          description: The version that the client holds, as `7`, `"7"` or `W/"7"`.
          schema: {type: string}
      responses:
        '200':
          description: The latest pack.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContentPack'}
        '304':
          description: The client holds the latest version.
components:
  schemas:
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
        spellId: {$ref: '#/components/schemas/Id'}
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
          description: The heroes that this hero beats.
          items: {$ref: '#/components/schemas/Id'}
        synergies:
          type: array
          description: Symmetric across the pack.
          items: {$ref: '#/components/schemas/Id'}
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
        heroes:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Hero'}
        items:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Item'}
        emblems:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/Emblem'}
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
