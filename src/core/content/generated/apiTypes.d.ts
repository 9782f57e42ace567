// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/content/pack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the pack with the highest version. */
        get: operations["getContentPack"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the state of this replica, without a database query. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ApiError: {
            /**
             * @description `pack_not_published` and `route_not_found` have status 404, `method_not_allowed` has 405, and `internal_error` has 500.
             * @enum {string}
             */
            code: "pack_not_published" | "route_not_found" | "method_not_allowed" | "internal_error";
            message: string;
        };
        Health: {
            /**
             * @description `degraded` means that the last database poll failed, so the pack may be stale.
             * @enum {string}
             */
            status: "ok" | "degraded";
            /** @description The version that this replica serves. Absent until a pack is published. */
            packVersion?: number;
        };
        Id: string;
        /** @description A calendar date, such as 2026-12-30. */
        IsoDate: string;
        Percentage: number;
        /** @description The total cost in gold, components included. */
        Price: number;
        /** @description The direct components, from `itemComponents`. An id is repeated when two are needed. */
        ComponentIds: components["schemas"]["Id"][];
        LocalizedText: {
            en: string;
            id: string;
        };
        /** @enum {string} */
        Role: "tank" | "fighter" | "assassin" | "mage" | "marksman" | "support";
        /** @enum {string} */
        Lane: "gold" | "exp" | "mid" | "jungle" | "roam";
        /** @enum {string} */
        RankBand: "low" | "mid" | "high" | "top";
        /** @enum {string} */
        Tier: "S" | "A" | "B" | "C" | "D";
        /** @enum {string} */
        DamageType: "physical" | "magic" | "mixed";
        /** @enum {string} */
        ItemCategory: "attack" | "magic" | "defense" | "movement" | "jungle" | "roam";
        Hero: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            /** @description Other names that players search by. */
            aliases: string[];
            roles: components["schemas"]["Role"][];
            /** @description The recommended lane comes first. */
            lanes: components["schemas"]["Lane"][];
            damageType: components["schemas"]["DamageType"];
            iconKey: components["schemas"]["Id"];
        };
        Item: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            category: components["schemas"]["ItemCategory"];
            tags: components["schemas"]["Id"][];
            /** @description Items with the same value do not stack. */
            uniquePassive?: string;
            price?: components["schemas"]["Price"];
            componentIds?: components["schemas"]["ComponentIds"];
        };
        /** @description A basic or intermediate item, which no build holds. */
        ItemComponent: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            price: components["schemas"]["Price"];
            componentIds: components["schemas"]["ComponentIds"];
        };
        Emblem: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            summary: components["schemas"]["LocalizedText"];
        };
        Spell: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            summary: components["schemas"]["LocalizedText"];
        };
        Talent: {
            id: components["schemas"]["Id"];
            names: components["schemas"]["LocalizedText"];
            tier: number;
            summary: components["schemas"]["LocalizedText"];
        };
        BuildItem: {
            itemId: components["schemas"]["Id"];
            reason: components["schemas"]["LocalizedText"];
        };
        BaseBuild: {
            heroId: components["schemas"]["Id"];
            lane: components["schemas"]["Lane"];
            archetype: components["schemas"]["Id"];
            emblemId: components["schemas"]["Id"];
            /** @description One talent per tier, in tier order. */
            talentIds?: components["schemas"]["Id"][];
            spellId: components["schemas"]["Id"];
            secondSpellId?: components["schemas"]["Id"];
            blessingId?: components["schemas"]["Id"];
            /** @description In buy order. The first two are the core and are never replaced. */
            items: components["schemas"]["BuildItem"][];
        };
        CounterRule: {
            enemyTag: components["schemas"]["Id"];
            archetypes: components["schemas"]["Id"][];
            itemId: components["schemas"]["Id"];
            replacesCategory: components["schemas"]["ItemCategory"];
            reason: components["schemas"]["LocalizedText"];
            weight: number;
            /** @description The item moves up to this position of the buy order, counted from 1. */
            buyPosition?: number;
            /** @description The rule never replaces an item. Its `replacesCategory` serves only app 1.0.0, which requires one, and is a category that no replaceable slot holds. */
            isAdvisory?: boolean;
        };
        HeroMeta: {
            heroId: components["schemas"]["Id"];
            tags: components["schemas"]["Id"][];
            /** @description The heroes that this hero counters. */
            counters: components["schemas"]["Id"][];
            /** @description The points of win rate that this hero gains, net of both base win rates, by id in `counters`. */
            counterPoints?: {
                [key: string]: number;
            };
            /** @description Symmetric across the pack. */
            synergies: components["schemas"]["Id"][];
            /** @description One win rate per entry of the pack's `durationStartMinutes`. */
            winRatesByDuration?: components["schemas"]["Percentage"][];
            /** @description How the current patch changed the hero: `buffed`, `nerfed`, `adjusted` or `new`. An app ignores any other value. */
            patchChange?: string;
        };
        TierRow: {
            heroId: components["schemas"]["Id"];
            rankBand: components["schemas"]["RankBand"];
            tier: components["schemas"]["Tier"];
            winRate: components["schemas"]["Percentage"];
            pickRate: components["schemas"]["Percentage"];
            banRate: components["schemas"]["Percentage"];
        };
        ContentPack: {
            version: number;
            publishedAt: components["schemas"]["IsoDate"];
            statisticsDate: components["schemas"]["IsoDate"];
            gamePatch: string;
            jungleSpellId: components["schemas"]["Id"];
            defaultSpellId: components["schemas"]["Id"];
            /** @description The first minute of each range of match lengths, ascending. The last range has no end. */
            durationStartMinutes?: number[];
            heroes: components["schemas"]["Hero"][];
            items: components["schemas"]["Item"][];
            itemComponents?: components["schemas"]["ItemComponent"][];
            emblems: components["schemas"]["Emblem"][];
            talents?: components["schemas"]["Talent"][];
            spells: components["schemas"]["Spell"][];
            baseBuilds: components["schemas"]["BaseBuild"][];
            counterRules: components["schemas"]["CounterRule"][];
            heroMeta: components["schemas"]["HeroMeta"][];
            tierRows: components["schemas"]["TierRow"][];
        };
    };
    responses: {
        /** @description The request failed, and `code` gives the cause. */
        Error: {
            headers: {
                "Cache-Control": components["headers"]["CacheControlNoStore"];
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ApiError"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: {
        /** @description The pack's version, such as `W/"7"`. It is weak because the gzip and identity bodies share it. */
        ETag: string;
        /** @description A cache may reuse the pack for 60 s, and for one day more while the server fails. */
        CacheControlPublic: "public, max-age=60, stale-if-error=86400";
        CacheControlNoStore: "no-store";
        Vary: "Accept-Encoding";
    };
    pathItems: never;
}
export type ApiError = components['schemas']['ApiError'];
export type Health = components['schemas']['Health'];
export type Id = components['schemas']['Id'];
export type IsoDate = components['schemas']['IsoDate'];
export type Percentage = components['schemas']['Percentage'];
export type Price = components['schemas']['Price'];
export type ComponentIds = components['schemas']['ComponentIds'];
export type LocalizedText = components['schemas']['LocalizedText'];
export type Role = components['schemas']['Role'];
export type Lane = components['schemas']['Lane'];
export type RankBand = components['schemas']['RankBand'];
export type Tier = components['schemas']['Tier'];
export type DamageType = components['schemas']['DamageType'];
export type ItemCategory = components['schemas']['ItemCategory'];
export type Hero = components['schemas']['Hero'];
export type Item = components['schemas']['Item'];
export type ItemComponent = components['schemas']['ItemComponent'];
export type Emblem = components['schemas']['Emblem'];
export type Spell = components['schemas']['Spell'];
export type Talent = components['schemas']['Talent'];
export type BuildItem = components['schemas']['BuildItem'];
export type BaseBuild = components['schemas']['BaseBuild'];
export type CounterRule = components['schemas']['CounterRule'];
export type HeroMeta = components['schemas']['HeroMeta'];
export type TierRow = components['schemas']['TierRow'];
export type ContentPack = components['schemas']['ContentPack'];
export type ResponseError = components['responses']['Error'];
export type HeaderETag = components['headers']['ETag'];
export type HeaderCacheControlPublic = components['headers']['CacheControlPublic'];
export type HeaderCacheControlNoStore = components['headers']['CacheControlNoStore'];
export type HeaderVary = components['headers']['Vary'];
export type $defs = Record<string, never>;
export interface operations {
    getContentPack: {
        parameters: {
            query?: never;
            header?: {
                /** @description The version that the client holds, as `7`, `"7"` or `W/"7"`; a list of these; or `*`. */
                "If-None-Match"?: string;
                /** @description The body is gzipped when this header accepts `gzip`, and uncompressed otherwise. */
                "Accept-Encoding"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The latest pack, as compact JSON. */
            200: {
                headers: {
                    ETag: components["headers"]["ETag"];
                    "Cache-Control": components["headers"]["CacheControlPublic"];
                    Vary: components["headers"]["Vary"];
                    /** @description Present when the body is gzipped. */
                    "Content-Encoding"?: "gzip";
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContentPack"];
                };
            };
            /** @description The client holds the latest version. The response has no body and no `Content-Encoding`. */
            304: {
                headers: {
                    ETag: components["headers"]["ETag"];
                    "Cache-Control": components["headers"]["CacheControlPublic"];
                    Vary: components["headers"]["Vary"];
                    [name: string]: unknown;
                };
                content?: never;
            };
            404: components["responses"]["Error"];
            500: components["responses"]["Error"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The replica serves requests. A database outage does not change the status code. */
            200: {
                headers: {
                    "Cache-Control": components["headers"]["CacheControlNoStore"];
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            500: components["responses"]["Error"];
        };
    };
}

