/** Returns navigation functions that do nothing once their screen has lost focus, so a double tap navigates once. */
export function guardNavigation(navigation) {
    function guardMethod(methodName) {
        return (...parameters) => {
            if (navigation.isFocused()) {
                navigation[methodName](...parameters);
            }
        };
    }

    return {
        navigate: guardMethod('navigate'),
        goBack: guardMethod('goBack'),
        push: guardMethod('push'),
        pop: guardMethod('pop'),
        popTo: guardMethod('popTo'),
    };
}
