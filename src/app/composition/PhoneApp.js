import {useWindowDimensions} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from 'app/App';

/** The app with the phone's insets and font scale. */
export function PhoneApp({store}) {
    const {fontScale} = useWindowDimensions();

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App store={store} fontScale={fontScale} />
        </SafeAreaProvider>
    );
}
