# The parts of achedon12/mlbb that the importer reads. Each property is the JSON file of that name in src/data/game/.
# A key for a hero, a lane or a rank can be absent, and a figure can be null.
type: object
properties:
  heroes:
    type: array
    minItems: 1
    items:
      type: object
      required: [slug, name, lanes]
      properties:
        slug: {type: string}
        name: {type: string}
        lanes: {type: array, items: {$ref: '#/$defs/Lane'}}
  statistics:
    type: object
    required: [counters, teammates, builds]
    properties:
      counters:
        type: object
        additionalProperties:
          type: object
          properties:
            all:
              type: [object, 'null']
              required: [strong, weak]
              properties:
                strong: {$ref: '#/$defs/Advantages'}
                weak: {$ref: '#/$defs/Advantages'}
      teammates:
        type: object
        additionalProperties:
          type: object
          properties:
            all: {$ref: '#/$defs/Allies'}
      builds:
        type: object
        additionalProperties:
          type: object
          propertyNames: {$ref: '#/$defs/Lane'}
          additionalProperties:
            type: object
            properties:
              all: {type: [array, 'null'], items: {$ref: '#/$defs/Combination'}}
  duos:
    type: object
    required: [heroes]
    properties:
      heroes:
        type: object
        additionalProperties:
          type: object
          properties:
            all:
              type: [object, 'null']
              required: [best]
              properties:
                best: {$ref: '#/$defs/Allies'}
  evolution:
    type: object
    required: [trends, duration]
    properties:
      trends:
        type: object
        additionalProperties:
          type: object
          additionalProperties: {$ref: '#/$defs/Trend'}
      duration:
        type: object
        additionalProperties:
          type: object
          properties:
            all: {type: [array, 'null'], items: {$ref: '#/$defs/DurationRange'}}
  patches:
    type: object
    required: [list, details]
    properties:
      list:
        type: array
        items:
          type: object
          required: [version, title]
          properties:
            version: {type: string}
            title: {type: string}
      details:
        type: object
        additionalProperties: {$ref: '#/$defs/PatchNotes'}
$defs:
  Lane:
    enum: [Gold, Exp, Mid, Jungle, Roam]
  Advantages:
    type: array
    items:
      type: object
      required: [slug, advantage]
      properties:
        slug: {type: string}
        advantage: {type: [number, 'null']}
  Allies:
    type: [array, 'null']
    items:
      type: object
      required: [slug]
      properties:
        slug: {type: string}
  Combination:
    type: object
    required: [items, emblem, talents, spell, pickRate]
    properties:
      items: {type: array, items: {type: string}}
      emblem: {type: [string, 'null']}
      talents: {type: array, items: {type: [string, 'null']}}
      spell: {type: [string, 'null']}
      pickRate: {type: [number, 'null']}
  Trend:
    type: [object, 'null']
    required: [start, winRate, pickRate, banRate]
    properties:
      start: {type: string, pattern: '^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$'}
      winRate: {$ref: '#/$defs/Series'}
      pickRate: {$ref: '#/$defs/Series'}
      banRate: {$ref: '#/$defs/Series'}
  Series:
    type: array
    items: {type: [number, 'null']}
  DurationRange:
    type: object
    required: [from, winRate]
    properties:
      from: {enum: [10, 12, 14, 16, 18, 20]}
      winRate: {type: [number, 'null']}
  PatchNotes:
    type: object
    required: [adjustments, newHeroes]
    properties:
      adjustments:
        type: array
        items:
          type: object
          required: [slug, type]
          properties:
            slug: {type: string}
            type: {type: [string, 'null']}
      newHeroes:
        type: array
        items:
          type: object
          required: [slug]
          properties:
            slug: {type: string}
            epithet: {type: [string, 'null']}
            anchor: {type: [string, 'null']}
