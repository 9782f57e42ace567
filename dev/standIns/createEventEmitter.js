export function createEventEmitter() {
    const subscriptions = new Set();

    return {
        subscribe(eventName, listener) {
            const subscription = {eventName, listener};
            subscriptions.add(subscription);

            return () => subscriptions.delete(subscription);
        },
        emit(eventName, payload) {
            Array.from(subscriptions)
                .filter((subscription) => subscription.eventName === eventName)
                .forEach(({listener}) => listener(payload));
        },
    };
}
