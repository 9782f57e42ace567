/**
 * String storage. Every method rejects when the device refuses the operation.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem Resolves to null for a missing key.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} ContentClient
 * @property {(currentVersion: number) => Promise<string | null>} fetchPack Resolves to the unparsed response body, or
 *     to null on 304. Rejects on a timeout, a network error or any other status.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} getDeviceTimeMs Epoch time, which the player can change.
 * @property {() => Promise<number>} getElapsedRealtimeMs Time since boot, including deep sleep.
 */

/**
 * @typedef {object} Device
 * @property {() => string} getLocale A language tag, such as `id-ID`.
 * @property {() => string} getAppVersion
 * @property {() => boolean} isLowRamDevice True on Android Go, which withholds the display-over-apps permission.
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isInForeground
 * @property {(listener: () => void) => () => void} subscribeToForeground Calls `listener` each time the app returns to
 *     the foreground. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} AdGate
 * @property {() => Promise<'completed' | 'skipped' | 'failed'>} showRewarded
 */

/**
 * The handle and panel windows. `handleY` is a fraction, 0 to 1, of the handle's vertical range.
 *
 * @typedef {object} Overlay
 * @property {(options: {handleY: number, handleLabel: string}) => Promise<void>} start Rejects when the handle cannot
 *     be shown.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {(handleLabel: string) => Promise<void>} setHandleLabel Renames a visible handle for screen readers.
 * @property {() => Promise<void>} closePanel Closes an open panel, which emits `panelClosed`.
 * @property {() => Promise<boolean>} canDraw
 * @property {() => Promise<void>} openPermissionSettings Rejects when the phone has no such settings screen.
 * @property {(eventName: OverlayEventName, listener: (payload?: number | string) => void) => () => void} subscribe
 *     `handleMoved` carries `handleY` and `overlayFailed` a reason. Returns the function that unsubscribes.
 */

/** @typedef {'panelOpened' | 'panelClosed' | 'handleMoved' | 'overlayFailed'} OverlayEventName */

/** @typedef {{channelName: string, title: string, body: string, stopLabel: string}} NotificationTexts */

/**
 * Keeps the process and its timers alive while the overlay runs.
 *
 * @typedef {object} ForegroundService
 * @property {(texts: NotificationTexts) => Promise<void>} start Resolves once the service runs. Rejects when it fails
 *     to start or times out.
 * @property {(texts: NotificationTexts) => Promise<void>} updateNotification Does nothing while the service is stopped.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {(listener: () => void) => () => void} subscribeToStopAction Calls `listener` when the player presses the
 *     notification's Stop action. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} Services
 * @property {KeyValueStorage} storage
 * @property {ContentClient} contentClient
 * @property {Clock} clock
 * @property {Device} device
 * @property {AppLifecycle} appLifecycle
 * @property {AdGate} adGate
 * @property {Overlay} overlay
 * @property {ForegroundService} foregroundService
 * @property {() => string} createId Returns a new UUID.
 */

export {};
