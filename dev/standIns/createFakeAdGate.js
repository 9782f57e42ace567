/** An AdGate that resolves to its `outcome` field. Set the field to a promise to keep an ad pending. */
export function createFakeAdGate() {
    const adGate = {
        outcome: 'completed',
        requestCount: 0,
        async showRewarded() {
            adGate.requestCount += 1;

            return adGate.outcome;
        },
    };

    return adGate;
}
