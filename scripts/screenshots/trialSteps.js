// Scene steps that advance the preview's clock. A stored trial with minutes left would expire during a long run.

async function skipTime(page, buttonNames) {
    for (const name of buttonNames) {
        await page.getByRole('button', {name, exact: true}).dispatchEvent('click');
    }
}

/** Leaves ten minutes of the trial that the scene started. */
export function skipToLastMinutes(page) {
    return skipTime(page, ['+23 h', ...Array(5).fill('+10 min')]);
}

export function skipToExpiry(page) {
    return skipTime(page, ['+23 h', '+1 h']);
}
