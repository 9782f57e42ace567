import {HOUR_MS, MINUTE_MS} from 'core/time';
import {CONTENT_SCENARIOS} from '../standIns/createContentHandler';
import {getContentSource, SKIPPED_TIME_KEY} from './createPreviewServices';

export const GAME_SCREEN_SIZES = ['780x360', '640x320', '915x412', '360x780', '320x640', '412x915'];

const SKIP_DURATIONS_MS = {'+10 min': 10 * MINUTE_MS, '+1 h': HOUR_MS, '+23 h': 23 * HOUR_MS};

function renderSelect({label, options, defaultValue, onChange}) {
    return (
        <label>
            {label}{' '}
            <select aria-label={label} defaultValue={defaultValue} onChange={(event) => onChange(event.target.value)}>
                {options.map((option) => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </label>
    );
}

/** Drops the cached pack and the last-check time, so the reload refreshes from `source` at once. */
function switchContentSource(source) {
    localStorage.removeItem('contentPack');
    localStorage.removeItem('contentCheckedAtMs');
    const url = new URL(location.href);
    url.searchParams.set('content', source);
    location.assign(url);
}

function clearAppData() {
    localStorage.clear();
    location.reload();
}

/** Changes the stand-ins. A change to the phone's settings ends with a return to the app, as it does on a phone. */
export function PreviewControls({services, onChangeGameScreenSize, onChangeFontScale}) {
    const {adGate, overlay, device, clock, appLifecycle} = services;

    function setAdOutcome(outcome) {
        adGate.outcome = outcome === 'pending' ? new Promise(() => {}) : outcome;
    }

    function setPermission(permission) {
        overlay.hasPermission = permission === 'granted' || permission === 'start fails';
        overlay.failsToStart = permission === 'start fails';
        device.hasLowRam = permission === 'unavailable';
        appLifecycle.enterForeground();
    }

    function setLocale(locale) {
        device.locale = locale;
        appLifecycle.enterForeground();
    }

    function skipTime(durationMs) {
        clock.skippedMs += durationMs;
        localStorage.setItem(SKIPPED_TIME_KEY, clock.skippedMs);
        appLifecycle.enterForeground();
    }

    function rollClockBack() {
        clock.deviceOffsetMs -= 24 * HOUR_MS;
        appLifecycle.enterForeground();
    }

    return (
        <fieldset>
            <legend>Preview controls. Start the overlay in its tab to see the handle above.</legend>
            {renderSelect({label: 'Game screen', options: GAME_SCREEN_SIZES, onChange: onChangeGameScreenSize})}
            {renderSelect({
                label: 'Font scale',
                options: ['1', '0.85', '1.15', '1.3', '2'],
                onChange: (fontScale) => onChangeFontScale(Number(fontScale)),
            })}
            {renderSelect({
                label: 'Ad outcome',
                options: ['completed', 'skipped', 'failed', 'pending'],
                onChange: setAdOutcome,
            })}
            {renderSelect({
                label: 'Permission',
                options: ['granted', 'missing', 'unavailable', 'start fails'],
                onChange: setPermission,
            })}
            {renderSelect({
                label: 'Locale',
                options: ['en-US', 'id-ID', 'in-ID', 'fr-FR'],
                defaultValue: device.locale,
                onChange: setLocale,
            })}
            {renderSelect({
                label: 'Content source',
                options: ['server', ...CONTENT_SCENARIOS],
                defaultValue: getContentSource(),
                onChange: switchContentSource,
            })}
            <button onClick={() => switchContentSource(getContentSource())}>Refresh content now</button>
            {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
                <button key={label} onClick={() => skipTime(durationMs)}>
                    {label}
                </button>
            ))}
            <button onClick={rollClockBack}>Set the clock 24 h earlier</button>
            <button onClick={clearAppData}>Clear app data</button>
        </fieldset>
    );
}
