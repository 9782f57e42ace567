import {useState} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from 'app/App';
import {GameScreen} from './GameScreen';
import {GAME_SCREEN_SIZES, PreviewControls} from './PreviewControls';

/** Room for a status bar and a gesture bar. */
const PHONE_INSETS = {top: 24, bottom: 12, left: 0, right: 0};

export function Preview({store, services}) {
    const [gameScreenSize, setGameScreenSize] = useState(GAME_SCREEN_SIZES[0]);
    const [fontScale, setFontScale] = useState(1);
    const [width, height] = gameScreenSize.split('x').map(Number);

    return (
        <>
            <div id="phone">
                <SafeAreaInsetsContext value={PHONE_INSETS}>
                    <App store={store} fontScale={fontScale} />
                </SafeAreaInsetsContext>
            </div>
            <div id="tools">
                <GameScreen store={store} overlay={services.overlay} width={width} height={height} />
                <PreviewControls
                    services={services}
                    onChangeGameScreenSize={setGameScreenSize}
                    onChangeFontScale={setFontScale}
                />
            </div>
        </>
    );
}
