import {Image} from 'react-native';
import {logoImage} from 'app/assets/generated';

const ASPECT_RATIO = 51 / 42;

export function Logo({width}) {
    return <Image source={logoImage} fadeDuration={0} style={{width, height: width / ASPECT_RATIO}} />;
}
