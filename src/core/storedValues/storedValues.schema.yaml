# The current format of each value stored on the phone. Each definition becomes a generated validator.
$defs:
  Draft:
    type: object
    required: [allies, allyLanes, laneManual, enemies, bans, myIndex, firstPickGroup]
    properties:
      allies: &team {type: array, minItems: 5, maxItems: 5, items: {type: [string, 'null']}}
      allyLanes: {type: array, minItems: 5, maxItems: 5, items: {enum: [gold, exp, mid, jungle, roam, null]}}
      laneManual: {type: array, minItems: 5, maxItems: 5, items: {type: boolean}}
      enemies: *team
      bans: {type: array, minItems: 10, maxItems: 10, items: {type: [string, 'null']}}
      myIndex: {type: integer, minimum: 0, maximum: 4}
      firstPickGroup: {enum: [allies, enemies, null]}
      laneOpponentId: {type: [string, 'null']}
      areBansEnded: {type: boolean}
  Settings:
    type: object
    required: [languageOverride, rankBand, handleY, isHintDismissed]
    properties:
      languageOverride: {enum: [en, id, null]}
      rankBand: {enum: [low, mid, high, top]}
      handleY: {type: number, minimum: 0, maximum: 1}
      isHintDismissed: {type: boolean}
      isMyHeroesFirst: {type: boolean}
  HeroPool: {type: array, items: {type: string}}
  OverlayAccess:
    type: object
    required: [firstOverlayUseAt, unlockedUntil, maxSeenAt, elapsedRealtimeMs]
    properties:
      firstOverlayUseAt: &optionalTime
        type: [string, 'null']
        pattern: '^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$'
      unlockedUntil: *optionalTime
      maxSeenAt: *optionalTime
      elapsedRealtimeMs: {type: number, minimum: 0}
      deviceTimeMs: {type: number}
  Preparation:
    type: object
    required: [id, heroId, lane, emblemId, spellId, updatedAt]
    properties:
      id: {type: string}
      heroId: {type: string}
      lane: {enum: [gold, exp, mid, jungle, roam]}
      emblemId: {type: string}
      talentIds: {type: array, items: {type: string}}
      spellId: {type: string}
      updatedAt: {type: string}
